import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../utils/durations';
import useRuntime from './useRuntime';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

/** React requires a snapshot that is equal between consecutive reads. */
const RESOLUTION_MS = 5 * SECOND_MS;

const tickersByClock = new WeakMap();

/** Creates one timer that runs while it has any listener. */
function createTicker(clock) {
  const listeners = new Set();
  let cancelTimer;

  function scheduleTick() {
    cancelTimer = clock.startTimer(() => {
      scheduleTick();
      listeners.forEach(listener => listener());
    }, TICK_INTERVAL_MS);
  }

  function addListener(listener) {
    if (listeners.size === 0) {
      scheduleTick();
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        cancelTimer();
      }
    };
  }

  return { addListener };
}

function getTicker(clock) {
  if (!tickersByClock.has(clock)) {
    tickersByClock.set(clock, createTicker(clock));
  }
  return tickersByClock.get(clock);
}

/** Returns the estimated server time, and re-renders as it advances. */
export default function useCurrentTime() {
  const runtime = useRuntime();
  return useSyncExternalStore(
    getTicker(runtime.services.clock).addListener,
    () => Math.ceil(runtime.getTimeMs() / RESOLUTION_MS) * RESOLUTION_MS,
  );
}
