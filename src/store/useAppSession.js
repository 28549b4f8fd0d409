import { useEffect, useState } from 'react';
import { initializeDatabase } from '../database/databaseLifecycle';
import { deleteOrphanedPairingKey } from '../sync/pairingStore';
import { loadPreferences } from './preferencesStore';
import { createStoreRegistry } from './storeRegistry';

/** Returns the migrated database, or null if it cannot be opened. It is never reset. */
async function tryOpenDatabase(services) {
  try {
    const database = await services.openDatabase();
    initializeDatabase(database, services.random);
    return database;
  } catch {
    return null;
  }
}

/** Never rejects: an orphaned key is not used, and the next start tries again. */
function tryDeleteOrphanedPairingKey(database, { secureStorage }) {
  deleteOrphanedPairingKey({ database, secureStorage }).catch(() => {});
}

/**
 * Loads the stored data. Returns null at first, then `{ id, registry, hasDatabase, restartApp }`.
 * `restartApp` loads everything again under a new `id`.
 */
export function useAppSession(services) {
  const [sessionId, setSessionId] = useState(0);
  const [session, setSession] = useState(null);

  useEffect(() => {
    const restartApp = () => setSessionId(sessionId + 1);
    Promise.all([loadPreferences(services), tryOpenDatabase(services)]).then(([preferences, database]) => {
      const registry = createStoreRegistry({ services, database, preferences, restartApp });
      setSession({ id: sessionId, registry, hasDatabase: database !== null, restartApp });
      if (database) tryDeleteOrphanedPairingKey(database, services);
    });
  }, [services, sessionId]);

  return session;
}
