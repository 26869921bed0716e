import * as v from 'valibot';

// These schemas run several times for each stored session at launch. Without a JIT compiler, one
// `v.custom` check is several times faster than the equivalent `v.pipe`.

/** ISO 8601 with a UTC offset, in the one form that `Date.parse` reads on every engine. */
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;

/** A session id becomes part of a storage key and of a route. */
const SESSION_ID_PATTERN = /^[\w-]{1,64}$/;

export const timestampSchema = v.custom<string>(
  (value) =>
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value)),
  'Expected an ISO 8601 timestamp with a UTC offset',
);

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

export function createPatternSchema(pattern: RegExp): v.GenericSchema<string> {
  return v.custom<string>(
    (value) => typeof value === 'string' && pattern.test(value),
    `Expected a string that matches ${pattern.source}`,
  );
}

export const sessionIdSchema = createPatternSchema(SESSION_ID_PATTERN);
