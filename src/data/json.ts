import * as v from 'valibot';

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Returns undefined, which matches no record schema, when `text` is not JSON. */
export function parseJson(text: string): unknown {
  const result = v.safeParse(jsonSchema, text);
  return result.success ? result.output : undefined;
}
