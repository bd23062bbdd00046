import type { Storage } from '../../services/storage';

/** Android cannot read back a value over 2 MB, and a character takes up to three bytes. */
const SEGMENT_LENGTH = 500_000;
/** SQLite before Android 12 binds at most 999 parameters. */
const MAX_KEYS_PER_CALL = 500;

/** Splits at commas, so that no surrogate pair is divided. */
function splitJson(json: string): string[] {
  const end = json.indexOf(',', SEGMENT_LENGTH);
  return end === -1
    ? [json]
    : [json.slice(0, end), ...splitJson(json.slice(end))];
}

function getSegmentKey(key: string, index: number): string {
  return `${key}#${index}`;
}

/** Writes all objects in one transaction. The key of a long object holds its segment count. */
export function writeObjects(
  storage: Storage,
  objects: Record<string, object>,
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const [key, object] of Object.entries(objects)) {
    const segments = splitJson(JSON.stringify(object));
    if (segments.length === 1) {
      entries[key] = segments[0];
    } else {
      entries[key] = String(segments.length);
      segments.forEach((segment, index) => {
        entries[getSegmentKey(key, index)] = segment;
      });
    }
  }
  return storage.setMany(entries);
}

export async function readObject<Value extends object>(
  storage: Storage,
  key: string,
): Promise<Value | null> {
  const value: Value | number | null = JSON.parse(
    (await storage.getItem(key)) ?? 'null',
  );
  if (typeof value !== 'number') {
    return value;
  }
  const segmentKeys = Array.from({ length: value }, (_, index) =>
    getSegmentKey(key, index),
  );
  const segments = await storage.getMany(segmentKeys);
  return JSON.parse(
    segmentKeys.map(segmentKey => segments[segmentKey]).join(''),
  );
}

/** Deletes every object whose key starts with one of `keyPrefixes`. */
export async function deleteObjects(
  storage: Storage,
  keyPrefixes: string[],
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key =>
    keyPrefixes.some(prefix => key.startsWith(prefix)),
  );
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    await storage.removeMany(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
}
