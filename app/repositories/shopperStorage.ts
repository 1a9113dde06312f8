import { createPhoneStorage, type JsonStorage, type KeyValueDisk } from './phoneStorage';

/** One shopper's data. While it is closed it reads as empty and ignores writes, so nothing shows or changes after a 401. */
export interface ShopperStorage extends JsonStorage {
  open(shopperId: string): void;
  close(): void;
  /** Removes the data of every shopper but the one whose storage is open. */
  wipeOthers(): Promise<void>;
}

const ROOT = 'shopper/';

export function createShopperStorage(disk: KeyValueDisk): ShopperStorage {
  const json = createPhoneStorage(disk);
  let folder: string | undefined;

  return {
    open(shopperId) {
      folder = `${ROOT}${shopperId}/`;
    },
    close() {
      folder = undefined;
    },
    async wipeOthers() {
      const keys = await disk.getAllKeys();
      await disk.multiRemove(keys.filter(key => key.startsWith(ROOT) && !(folder && key.startsWith(folder))));
    },
    read: async <Value>(key: string) => (folder ? json.read<Value>(folder + key) : undefined),
    write: async (key, value) => (folder ? json.write(folder + key, value) : undefined),
    remove: async key => (folder ? json.remove(folder + key) : undefined),
  };
}
