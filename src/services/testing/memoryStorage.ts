import type { Storage } from '../storage';

export function createMemoryStorage(
  initialValues?: Map<string, string>,
): Storage & { values: Map<string, string> } {
  const values = new Map(initialValues);
  const getValue = (key: string): string | null => values.get(key) ?? null;
  return {
    values,
    getItem: async key => getValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItem(key) {
      values.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
