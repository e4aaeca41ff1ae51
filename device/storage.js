import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

const INSTALL_MARKER_KEY = 'install-marker';
// errSecItemNotFound, with which iOS rejects the removal of an absent key.
const ITEM_NOT_FOUND_CODE = '-25300';

// The default instance excludes its files from iCloud backups.
export const cacheStorage = AsyncStorage;

// Deleting the app deletes the cache, but iOS keeps its Keychain items.
async function clearPreviousInstall() {
  if (await cacheStorage.getItem(INSTALL_MARKER_KEY)) return;
  await EncryptedStorage.clear();
  await cacheStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

export function createSecureStorage(crashReporter) {
  const initialization = clearPreviousInstall().catch(crashReporter.captureError);

  return {
    async getItem(key) {
      await initialization;
      // iOS resolves to undefined for an absent key, which JSON.parse() rejects.
      return (await EncryptedStorage.getItem(key)) ?? null;
    },

    async setItem(key, value) {
      await initialization;
      await EncryptedStorage.setItem(key, value);
    },

    async removeItem(key) {
      await initialization;
      try {
        await EncryptedStorage.removeItem(key);
      } catch (error) {
        if (error.code !== ITEM_NOT_FOUND_CODE) throw error;
      }
    },
  };
}
