const ENTRY_SOURCE = '/index.ts';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\/|^\/src\/(.*\/)?__tests__\//;

/** Checks the `sources` of a source map, whose paths start with a slash at the project root. */
export function findSourceErrors(sources: string[]): string[] {
  // Without this, a change in the path format would let every source pass.
  if (!sources.includes(ENTRY_SOURCE)) return [`sources must include ${ENTRY_SOURCE}`];
  return sources
    .filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source))
    .map((source) => `sources must not include ${source}`);
}
