import { getErrorCode } from '../utils/AppError';
import { ACTIVATE_UPDATE } from './workerMessages.web';

const SERVICE_WORKER_URL = '/service-worker.js';

/**
 * Registers the service worker. An update downloads in the background and
 * takes effect on the next page load, so it never interrupts typing.
 *
 * @param {import('../types/RuntimeTypes').Runtime} runtime
 */
export async function registerServiceWorker(runtime) {
  const { logger, network, visibility } = runtime.services;
  const { serviceWorker } = navigator;
  const logFailure = error =>
    logger.logWarning('service_worker_failed', { code: getErrorCode(error) });

  try {
    const installedRegistration = await serviceWorker.getRegistration();
    if (installedRegistration?.waiting) {
      serviceWorker.addEventListener('controllerchange', () =>
        location.reload(),
      );
      installedRegistration.waiting.postMessage({ type: ACTIVATE_UPDATE });
    }
    // Installing downloads every file, which must not delay the first screen.
    await runtime.start();
    const registration = await serviceWorker.register(SERVICE_WORKER_URL);
    visibility.onChange(isVisible => {
      if (isVisible && network.isOnline()) {
        registration.update().catch(logFailure);
      }
    });
  } catch (error) {
    logFailure(error);
  }
}
