export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

/**
 * Polls `getValue` and returns its first truthy result. An exception counts
 * as a falsy result, and the last one is reported on timeout.
 */
export async function waitUntil(
  getValue,
  { timeoutMs = WAIT_TIMEOUT_MS } = {},
) {
  const deadlineMs = Date.now() + timeoutMs;
  // Created before the first await, so that its stack names the caller.
  const timeoutError = new Error();
  let lastResult;
  while (Date.now() < deadlineMs) {
    try {
      lastResult = await getValue();
      if (lastResult) {
        return lastResult;
      }
    } catch (error) {
      lastResult = error;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  timeoutError.message = `waitUntil timed out after ${timeoutMs} ms with ${lastResult} from ${getValue}`;
  throw timeoutError;
}

/** Repeats `runAssertion` until it no longer throws. */
export async function waitForAssertion(runAssertion) {
  await waitUntil(async () => {
    await runAssertion();
    return true;
  });
}
