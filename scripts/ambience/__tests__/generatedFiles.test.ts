import { statSync } from 'node:fs';

import { sum } from 'simple-statistics';

it('keeps the three sounds under 2 MB in all', () => {
  const fileSizes = ['brown', 'rain', 'deepfield'].map(
    (sound) => statSync(require.resolve(`@assets/ambience/${sound}.m4a`)).size,
  );
  expect(sum(fileSizes)).toBeLessThan(2_000_000);
});
