import { PAIRING_KEY_NAME, PREFERENCES_KEY } from '../constants/storageKeys';
import { eraseDatabase } from '../database/databaseLifecycle';
import { defineStore } from './storeRegistry';

const useDataDeletionStore = defineStore((set, get, { database, services, restartApp }) => ({
  /** The database goes last: after a failure the user is still in Settings and can try again. */
  async deleteAllData() {
    services.recordingFiles.deleteAllFiles();
    await services.secureStorage.removeItem(PAIRING_KEY_NAME);
    await services.settingsStorage.removeItem(PREFERENCES_KEY);
    eraseDatabase(database, services.random);
    restartApp();
  },
}));

export function useDeleteAllData() {
  return useDataDeletionStore((state) => state.deleteAllData);
}
