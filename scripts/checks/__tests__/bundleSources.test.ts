import { findSourceErrors } from '../bundleSources';

it('accepts production code and a library directory named dev', () => {
  expect(findSourceErrors(['/index.ts', '/src/AppRoot.tsx', '/node_modules/a/dev/b.js'])).toEqual(
    [],
  );
});

it.each(['/dev/billing.fake.ts', '/test/builders.ts', '/src/core/__tests__/dates.test.ts'])(
  'rejects %s',
  (source) => {
    expect(findSourceErrors(['/index.ts', source])).toEqual([`sources must not include ${source}`]);
  },
);

it('rejects a source map in another path format', () => {
  expect(findSourceErrors(['index.ts', 'dev/billing.fake.ts'])).toEqual([
    'sources must include /index.ts',
  ]);
});
