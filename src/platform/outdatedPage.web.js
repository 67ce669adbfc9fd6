import { getErrorCode } from '../utils/AppError';

/** A host that answers a missing chunk with index.html causes a SyntaxError. */
function isChunkError({ target, error }) {
  return target instanceof HTMLScriptElement || error instanceof SyntaxError;
}

function listBundleUrls(htmlDocument) {
  const scripts = htmlDocument.querySelectorAll('script[src^="/_expo/"]');
  return [...scripts].map(script => script.src);
}

/** Returns true when a reload would run other bundles. Their names contain a content hash. */
async function isPageOutdated() {
  const response = await fetch(location.href, { cache: 'no-cache' });
  const latestDocument = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  );
  const currentUrls = listBundleUrls(document);
  return listBundleUrls(latestDocument).some(url => !currentUrls.includes(url));
}

/**
 * A deployment removes the previous version's chunks, so no retry can load
 * them. This reloads the page when a chunk fails and a newer version exists.
 *
 * @param {import('../types/ServiceTypes').LoggerService} logger
 */
export function reloadOnOutdatedChunk(logger) {
  async function handleError(event) {
    try {
      if (isChunkError(event) && (await isPageOutdated())) {
        location.reload();
      }
    } catch (error) {
      logger.logWarning('version_check_failed', { code: getErrorCode(error) });
    }
  }

  // The `error` event of a script element does not bubble.
  window.addEventListener('error', handleError, { capture: true });
}
