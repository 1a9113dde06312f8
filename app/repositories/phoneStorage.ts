/** The part of AsyncStorage that the app uses. */
export interface KeyValueDisk {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface JsonStorage {
  read<Value>(key: string): Promise<Value | undefined>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

/** What belongs to the phone, whoever is signed in. */
export function createPhoneStorage(disk: KeyValueDisk): JsonStorage {
  return {
    async read<Value>(key: string) {
      const text = await disk.getItem(key);
      return text === null ? undefined : (JSON.parse(text) as Value);
    },
    write: (key, value) => disk.setItem(key, JSON.stringify(value)),
    remove: key => disk.removeItem(key),
  };
}
