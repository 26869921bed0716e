import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findFileErrors } from '../fileExpectation';

const directory = mkdtempSync(join(tmpdir(), 'fovea-'));
const path = 'Info.plist';

beforeAll(() => writeFileSync(join(directory, path), '<key>Enabled</key>\n  <true/>'));
afterAll(() => rmSync(directory, { recursive: true }));

it('ignores whitespace', () => {
  expect(findFileErrors(directory, { path, includes: ['</key> <true/>'] })).toEqual([]);
});

it('reports missing text', () => {
  expect(findFileErrors(directory, { path, includes: ['<false/>'] })).toEqual([
    'Info.plist must contain <false/>',
  ]);
});

it('reports excluded text', () => {
  expect(findFileErrors(directory, { path, excludes: ['Enabled'] })).toEqual([
    'Info.plist must not contain Enabled',
  ]);
});

it('reports a missing file', () => {
  expect(findFileErrors(directory, { path: 'icon.png' })).toEqual(['icon.png must exist']);
});
