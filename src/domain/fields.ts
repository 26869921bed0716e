import * as v from 'valibot';

/** ISO 8601 with a UTC offset, in the one form that `Date.parse` reads on every engine. */
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;

export const timestampSchema = v.pipe(
  v.string(),
  v.check(
    (text) => TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text)),
    'Expected an ISO 8601 timestamp with a UTC offset',
  ),
);

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

/** A session id becomes part of a storage key and of a route. */
export const sessionIdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
