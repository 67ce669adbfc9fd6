import { startConnection } from '../relay/connection';
import { loadServerClock } from '../relay/serverClock';
import { openDatabase } from '../storage/database';
import { loadSettings } from './settings';

/**
 * Opens what both roles need, and keeps `storageProblem` and `isOffline` current
 * in `store`.
 *
 * @returns {Promise<Omit<import('../types/RuntimeTypes').Core, 'unlinkOutbox'>>}
 */
export async function openCore({ services, store }, scope) {
  const database = await openDatabase(services, storageProblem =>
    store.setState({ storageProblem }),
  );
  scope.addCleanup(database.close);
  const settings = await loadSettings({ database, scope, services });
  const serverClock = await loadServerClock({
    clock: services.clock,
    database,
  });
  const connection = startConnection(
    { scope, serverClock, services },
    isOffline => store.setState({ isOffline }),
  );
  return {
    services,
    scope,
    database,
    settings,
    serverClock,
    connection,
  };
}
