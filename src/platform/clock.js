/** @returns {import('../types/ServiceTypes').ClockService} */
export function createClockService() {
  return {
    getTimeMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    startTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
