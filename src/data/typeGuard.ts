import * as v from 'valibot';

type Predicate = (value: unknown) => boolean;
type LiteralSchema = v.LiteralSchema<v.Literal, undefined>;
type ObjectSchema = v.ObjectSchema<v.ObjectEntries, undefined>;
/** Only the entry at the variant's `key` is read as a literal. */
type VariantSchema = v.VariantSchema<
  string,
  v.ObjectSchema<Record<string, LiteralSchema>, undefined>[],
  undefined
>;

/** The schema types that stored sessions use. */
type SupportedSchema =
  | ObjectSchema
  | VariantSchema
  | v.ArraySchema<v.GenericSchema, undefined>
  | v.NullableSchema<v.GenericSchema, undefined>
  | v.PicklistSchema<v.PicklistOptions, undefined>
  | LiteralSchema
  | v.CustomSchema<unknown, undefined>;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function createObjectPredicate({ entries }: ObjectSchema): Predicate {
  const predicates = Object.fromEntries(
    Object.entries(entries).map(([key, schema]) => [key, createPredicate(schema)]),
  );
  return (value) => {
    if (!isObject(value)) return false;
    for (const key in predicates) {
      if (!predicates[key]?.(value[key])) return false;
    }
    return true;
  };
}

function createVariantPredicate({ key, options }: VariantSchema): Predicate {
  const predicates = new Map<unknown, Predicate>(
    options.map((option) => [option.entries[key]?.literal, createObjectPredicate(option)]),
  );
  return (value) => isObject(value) && (predicates.get(value[key])?.(value) ?? false);
}

function createPredicate(anySchema: v.GenericSchema): Predicate {
  // `v.GenericSchema` is not a discriminated union. Any other schema type takes the last line.
  const schema = anySchema as SupportedSchema;
  if (!('pipe' in anySchema)) {
    switch (schema.type) {
      case 'object':
        return createObjectPredicate(schema);
      case 'variant':
        return createVariantPredicate(schema);
      case 'array': {
        const isValidItem = createPredicate(schema.item);
        return (value) => Array.isArray(value) && value.every(isValidItem);
      }
      case 'nullable': {
        const isValid = createPredicate(schema.wrapped);
        return (value) => value === null || isValid(value);
      }
      case 'picklist': {
        const options: readonly unknown[] = schema.options;
        return (value) => options.includes(value);
      }
      case 'literal':
        return (value) => value === schema.literal;
      case 'custom':
        return schema.check;
    }
  }
  return (value) => v.is(anySchema, value);
}

/**
 * Returns the equivalent of `v.is(schema, value)` for a `schema` without defaults or transformations.
 * valibot copies each object that it checks, which is most of the launch time after years of use.
 */
export function createTypeGuard<Value>(
  schema: v.GenericSchema<Value>,
): (value: unknown) => value is Value {
  const isValid = createPredicate(schema);
  return (value): value is Value => isValid(value);
}
