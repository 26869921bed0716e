import * as v from 'valibot';

import { sessionIdSchema, timestampSchema } from '@/domain/fields';
import { sessionSchema } from '@/domain/session';
import { settingsSchema } from '@/domain/settings';
import { trialEventSchema } from '@/domain/trial';
import type { PickedFile } from '@/services/filePicker/filePicker';

import { parseJson } from './json';

const BACKUP_FORMAT = 'fovea-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_SIZE_MB = 50;
const BYTES_PER_MB = 1_000_000;

/** The fields that every version of the format has. */
const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: settingsSchema,
  sessions: v.pipe(
    v.array(sessionSchema),
    v.check(
      (sessions) => new Set(sessions.map(({ id }) => id)).size === sessions.length,
      'Expected unique session ids',
    ),
  ),
  trials: v.array(v.object({ sessionId: sessionIdSchema, events: v.array(trialEventSchema) })),
});

export type Backup = Omit<v.InferOutput<typeof backupSchema>, 'version'>;

export type BackupRejection =
  | {
      status: 'rejected';
      reason: 'oversized' | 'empty' | 'invalidJson' | 'unknownFormat' | 'newerVersion';
    }
  /** `path` locates the first invalid value, such as `sessions.3.result.index`. */
  | { status: 'rejected'; reason: 'invalidValue'; path: string };

export type BackupParseResult = { status: 'valid'; backup: Backup } | BackupRejection;

export function formatBackup(backup: Backup): string {
  // The header comes first, so that a truncated file is still recognisable.
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

/** Validates all of `fileText`. Unknown fields, such as an entitlement, are dropped. */
export function parseBackupText(fileText: string): BackupParseResult {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') return { status: 'rejected', reason: 'empty' };

  const json = parseJson(text);
  if (json === undefined && text.includes(`"${BACKUP_FORMAT}"`)) {
    return { status: 'rejected', reason: 'invalidJson' };
  }
  if (!v.is(headerSchema, json)) return { status: 'rejected', reason: 'unknownFormat' };
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    return { status: 'rejected', reason: 'newerVersion' };
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) {
    return {
      status: 'rejected',
      reason: 'invalidValue',
      path: v.getDotPath(result.issues[0]) ?? '',
    };
  }
  const { createdAt, settings, sessions, trials } = result.output;
  return { status: 'valid', backup: { createdAt, settings, sessions, trials } };
}

/** Refuses an oversized `file` before reading it. Rejects when the read fails. */
export async function readBackupFile(file: PickedFile): Promise<BackupParseResult> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    return { status: 'rejected', reason: 'oversized' };
  }
  return parseBackupText(await file.readText());
}
