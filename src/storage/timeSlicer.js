const TIME_SLICE_MS = 25;

/**
 * Keeps a long transaction from freezing the UI of a phone, which has no JIT.
 * A hidden app never waits, because its timers can be throttled.
 *
 * @param {Pick<import('../types/ServiceTypes').Services, 'clock' | 'visibility'>} services
 */
export function createTimeSlicer({ clock, visibility }) {
  let sliceStartMs = clock.getMonotonicMs();

  function startSlice() {
    sliceStartMs = clock.getMonotonicMs();
  }

  async function yieldToUi() {
    const elapsedMs = clock.getMonotonicMs() - sliceStartMs;
    if (elapsedMs >= TIME_SLICE_MS && visibility.isVisible()) {
      await new Promise(resolve => clock.startTimer(resolve, 0));
      startSlice();
    }
  }

  async function mapInSlices(items, mapItem) {
    const results = [];
    for (const item of items) {
      await yieldToUi();
      results.push(await mapItem(item, results.length));
    }
    return results;
  }

  return { startSlice, yieldToUi, mapInSlices };
}
