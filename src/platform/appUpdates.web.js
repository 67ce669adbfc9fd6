import { reloadOnOutdatedChunk } from './outdatedPage.web';
import { registerServiceWorker } from './workerRegistration.web';

/**
 * Moves this tab to a new deployment: through the service worker once that has
 * cached the app, and until then by reloading when a chunk is gone.
 *
 * @param {import('../types/RuntimeTypes').Runtime} runtime
 */
export function watchAppUpdates(runtime) {
  reloadOnOutdatedChunk(runtime.services.logger);
  registerServiceWorker(runtime);
}
