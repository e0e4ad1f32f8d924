// KeyValueStore on AsyncStorage's SQLite database.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../ports/KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('tuvera');
  return {
    async getMany(keys) {
      const values = await storage.getMany(keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    setMany: entries => storage.setMany(entries),
    removeMany: keys => storage.removeMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    clear: () => storage.clear(),
  };
}
