import * as v from 'valibot';

// These schemas run several times for each stored session at launch. Without a JIT compiler, one
// `v.custom` check is several times faster than the equivalent `v.pipe`.

/** ISO 8601 with a UTC offset, in the one form that `Date.parse` reads on every engine. */
const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?(?:Z|[+-][01]\d:[0-5]\d)$/;

/** `expectation` completes the error message "Expected …". */
export function createPatternSchema(pattern: RegExp, expectation: string): v.GenericSchema<string> {
  return v.custom<string>(
    (value) => typeof value === 'string' && pattern.test(value),
    `Expected ${expectation}`,
  );
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.custom<number>(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
    `Expected an integer from ${min} to ${max}`,
  );
}

export const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

export const ratioSchema = v.custom<number>(
  (value) => typeof value === 'number' && value >= 0 && value <= 1,
  'Expected a number from 0 to 1',
);

export const timestampSchema = createPatternSchema(
  TIMESTAMP_PATTERN,
  'an ISO 8601 timestamp with a UTC offset',
);

/** A session id becomes part of a storage key and of a route. */
export const sessionIdSchema = createPatternSchema(
  /^[\w-]{1,64}$/,
  '1 to 64 letters, digits, underscores or hyphens',
);
