import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(keyPrefix),
  );
}

export const storage: KeyValueStorage = {
  async readEntries(keyPrefix) {
    const entries = await AsyncStorage.multiGet(await listKeys(keyPrefix));
    return entries.map(([key, value]) => [key, value ?? '']);
  },
  writeEntries: entries => AsyncStorage.multiSet(entries),
  deleteEntries: async keyPrefix =>
    AsyncStorage.multiRemove(await listKeys(keyPrefix)),
};
