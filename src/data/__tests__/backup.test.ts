import fc from 'fast-check';

import {
  buildAssessmentSession,
  buildDailySession,
  buildFocusSession,
  buildTrials,
} from '@test/builders';
import { assertProperty } from '@test/property';
import { buildBackup, buildBackupText } from '@test/userData';

import { formatBackup, parseBackupText, readBackupFile } from '../backup';

const backup = buildBackup({
  sessions: [buildAssessmentSession({ id: 'baseline' }), buildDailySession()],
  trials: [{ sessionId: 'baseline', events: buildTrials(2) }],
});
const text = formatBackup(backup);
const indentedText = JSON.stringify(JSON.parse(text), null, 2);

describe('parseBackupText', () => {
  it.each([
    ['as it was written', text],
    ['re-indented', indentedText],
    ['with a byte-order mark', `\uFEFF${text}`],
    ['with CRLF line ends', `${indentedText}\n`.replaceAll('\n', '\r\n')],
  ])('reads a backup %s', (_description, fileText) => {
    expect(parseBackupText(fileText)).toEqual({ status: 'valid', backup });
  });

  it('preserves any task name', () => {
    const taskNames = fc
      .string({ unit: 'binary', maxLength: 80 })
      .filter((text) => text.trim() !== '');

    assertProperty(
      fc.property(taskNames, (taskName) => {
        const fileText = buildBackupText({ sessions: [buildFocusSession({ taskName })] });

        expect(parseBackupText(fileText).backup.sessions[0].result.taskName).toBe(taskName);
      }),
    );
  });

  it('drops an entitlement', () => {
    const result = parseBackupText(buildBackupText({ entitlement: { pro: true } }));

    expect(result.backup).toEqual(buildBackup());
  });

  it.each([
    ['an empty file', 'empty', ''],
    ['a file of whitespace', 'empty', '\uFEFF \r\n'],
    ['half of a backup', 'invalidJson', text.slice(0, text.length / 2)],
    ['a backup without its last character', 'invalidJson', indentedText.slice(0, -1)],
    ['a CSV export', 'unknownFormat', 'kind,date,status'],
    ['the JSON of another app', 'unknownFormat', '{"format":"habits","version":7}'],
    ['JSON that is not an object', 'unknownFormat', 'null'],
    ['version 2 of any shape', 'newerVersion', '{"format":"fovea-backup","version":2}'],
  ])('rejects %s as %s', (_description, reason, fileText) => {
    expect(parseBackupText(fileText)).toEqual({ status: 'rejected', reason });
  });

  it.each([
    ['version', { version: '1' }],
    ['settings', { settings: undefined }],
    ['sessions.0.result.index', { sessions: [buildAssessmentSession({ index: 101 })] }],
    ['sessions.0.id', { sessions: [buildFocusSession({ id: 'a:b' })] }],
    ['sessions', { sessions: [buildFocusSession({ id: 'a' }), buildDailySession({ id: 'a' })] }],
    ['trials.0.events.0.task', { trials: [{ sessionId: 'a', events: [{}] }] }],
  ])('locates an invalid value at %s', (path, overrides) => {
    expect(parseBackupText(buildBackupText(overrides))).toEqual({
      status: 'rejected',
      reason: 'invalidValue',
      path,
    });
  });
});

describe('readBackupFile', () => {
  it('reads a file of 50 MB', async () => {
    const result = await readBackupFile({ sizeBytes: 50_000_000, readText: async () => text });

    expect(result.status).toBe('valid');
  });

  it('refuses a larger file without reading it', async () => {
    const readText = () => Promise.reject(new Error('readText must not be called'));

    const result = await readBackupFile({ sizeBytes: 50_000_001, readText });

    expect(result).toEqual({ status: 'rejected', reason: 'oversized' });
  });
});
