export const SETTINGS_KEY = "settings";
export const SESSION_INDEX_KEY = "sessions";
export const ACTIVE_SESSION_KEY = "activeSessionId";

const RECORD_KEY_PREFIX = "session:";

export function getRecordKey(sessionId: string): string {
  return RECORD_KEY_PREFIX + sessionId;
}

export function extractSessionIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(RECORD_KEY_PREFIX))
    .map((key) => key.slice(RECORD_KEY_PREFIX.length));
}
