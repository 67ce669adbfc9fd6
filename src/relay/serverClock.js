import { AppError } from '../utils/AppError';
import { SECOND_MS } from '../utils/durations';
import { createEmitter } from '../utils/emitter';

const CLOCK_KEY = 'serverClock';

/** A slower round trip says too little about when the server took its timestamp. */
const MAX_MEASUREMENT_MS = 15 * SECOND_MS;

/** Wall and monotonic time diverge by more only after a clock jump or sleep. */
const MAX_DIVERGENCE_MS = 2 * SECOND_MS;

/** @typedef {Awaited<ReturnType<typeof loadServerClock>>} ServerClock */

/** Estimates server time from the device's clocks and the last measurement. */
export async function loadServerClock({ clock, database }) {
  const measurementEmitter = createEmitter();
  const readClocks = () => ({
    deviceMs: clock.getTimeMs(),
    monotonicMs: clock.getMonotonicMs(),
  });

  // The same instant on three clocks. Monotonic time restarts with the process.
  let reference = {
    serverMs: 0,
    deviceMs: 0,
    ...(await database.readRecord(CLOCK_KEY)),
    monotonicMs: clock.getMonotonicMs(),
  };
  let isMeasuredInThisProcess = false;

  function getElapsedSince(start) {
    const now = readClocks();
    return {
      deviceMs: now.deviceMs - start.deviceMs,
      monotonicMs: now.monotonicMs - start.monotonicMs,
    };
  }

  /** Returns true when at most `maxAgeMs` passed since `start`, with no jump or sleep. */
  function isContinuousSince(start, maxAgeMs) {
    const { deviceMs, monotonicMs } = getElapsedSince(start);
    return (
      Math.abs(deviceMs - monotonicMs) <= MAX_DIVERGENCE_MS &&
      monotonicMs <= maxAgeMs
    );
  }

  /** Returns a time that the server has certainly reached. No clock jump affects it. */
  function getLowerBoundMs() {
    return Math.round(
      reference.serverMs + getElapsedSince(reference).monotonicMs,
    );
  }

  /** Returns the best estimate: the device's clock plus the last offset. */
  function getTimeMs() {
    const estimateMs = reference.serverMs + getElapsedSince(reference).deviceMs;
    return Math.max(Math.round(estimateMs), getLowerBoundMs());
  }

  /**
   * @param {() => Promise<void>} writeTimestamp Makes the server take a timestamp.
   * @param {() => Promise<number>} readTimestamp Reads that timestamp back.
   */
  async function measureOffset(writeTimestamp, readTimestamp) {
    const start = readClocks();
    await writeTimestamp();
    const halfRoundTripMs = getElapsedSince(start).monotonicMs / 2;
    const serverMs = await readTimestamp();
    if (!isContinuousSince(start, MAX_MEASUREMENT_MS)) {
      throw new AppError(
        'measurement_failed',
        `the time measurement was interrupted or took over ${MAX_MEASUREMENT_MS} ms`,
      );
    }
    const deviceMs = start.deviceMs + halfRoundTripMs;
    reference = {
      serverMs,
      deviceMs,
      monotonicMs: start.monotonicMs + halfRoundTripMs,
    };
    isMeasuredInThisProcess = true;
    measurementEmitter.emit();
    await database.runTransaction(transaction =>
      transaction.set(CLOCK_KEY, { serverMs, deviceMs }),
    );
  }

  return {
    getTimeMs,
    getLowerBoundMs,
    getMeasuredTimeMs: () => reference.serverMs,
    /** Returns true when `getTimeMs` rests on a valid measurement at most `maxAgeMs` old. */
    isSynchronized: (maxAgeMs = Infinity) =>
      isMeasuredInThisProcess && isContinuousSince(reference, maxAgeMs),
    measureOffset,
    onMeasured: measurementEmitter.subscribe,
  };
}
