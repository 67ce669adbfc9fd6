/** A `ClockService` that runs in real time and can also jump. */
export function createFakeClock() {
  const timers = new Set();
  let advancedMs = 0;
  let skewMs = 0;

  const getMonotonicMs = () => performance.now() + advancedMs;

  function cancelTimer(timer) {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  }

  function fireTimer(timer) {
    if (timers.has(timer)) {
      cancelTimer(timer);
      timer.callback();
    }
  }

  function scheduleTimer(timer) {
    clearTimeout(timer.timeoutId);
    const delayMs = Math.max(0, Math.ceil(timer.dueMs - getMonotonicMs()));
    timer.timeoutId = setTimeout(() => fireTimer(timer), delayMs);
  }

  return {
    getTimeMs: () => Date.now() + advancedMs + skewMs,
    getMonotonicMs,
    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: getMonotonicMs() + delayMs };
      timers.add(timer);
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },

    /** Advances the wall clock and the monotonic clock, then fires the due timers in order. */
    advanceTime(durationMs) {
      advancedMs += durationMs;
      timers.forEach(scheduleTimer);
      [...timers]
        .filter(timer => timer.dueMs <= getMonotonicMs())
        .sort((first, second) => first.dueMs - second.dueMs)
        .forEach(fireTimer);
    },
    getSkewMs: () => skewMs,
    /** Sets the error of the wall clock. Timers are not affected. */
    setSkew(newSkewMs) {
      skewMs = newSkewMs;
    },
  };
}
