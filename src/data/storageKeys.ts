export const KEY_PREFIX = 'fovea:';
export const SESSIONS_KEY_PREFIX = `${KEY_PREFIX}sessions:`;

export const SCHEMA_VERSION_KEY = `${KEY_PREFIX}schemaVersion`;
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
export const ACTIVE_FOCUS_KEY = `${KEY_PREFIX}activeFocus`;

/** Returns the key of the local month in the timestamp `startedAt`. */
export function getSessionsKey(startedAt: string): string {
  return SESSIONS_KEY_PREFIX + startedAt.slice(0, 'YYYY-MM'.length);
}

export function getTrialsKey(sessionId: string): string {
  return `${KEY_PREFIX}trials:${sessionId}`;
}

export function getCorruptCopyKey(key: string, timestampMs: number): string {
  return `${KEY_PREFIX}corrupt:${timestampMs}:${key}`;
}
