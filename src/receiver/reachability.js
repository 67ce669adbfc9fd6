import { MINUTE_MS, SECOND_MS } from '../utils/durations';
import { createEmitter } from '../utils/emitter';

const PROBE_TIMEOUT_MS = 10 * SECOND_MS;
const PROBE_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Finds out whether the SIM phone is reachable. A probe is a raised
 * `probeCount` in presence, and the answer is the same count in the sharer's.
 *
 * @param {import('../relay/linkSession').LinkSession} session
 * @param {(reachability: import('../types/ReceiverTypes').Reachability) => void} onChange
 */
export function createReachability(session, onChange) {
  const { scope, services } = session;
  const recordKey = session.linkStorage.getRecordKey('probeCount');
  const answerEmitter = createEmitter();
  let isProbeRequested = false;
  let cancelTimeout = null;
  let lastResult = null;

  /** Returns the count for the next presence, raised if a probe was requested. */
  async function getProbeCount(transaction) {
    const probeCount = (await transaction.get(recordKey)) ?? 0;
    if (!isProbeRequested) {
      return probeCount;
    }
    transaction.set(recordKey, probeCount + 1);
    transaction.afterCommit(() => {
      isProbeRequested = false;
    });
    return probeCount + 1;
  }

  function endProbe(reachability) {
    cancelTimeout?.();
    cancelTimeout = null;
    lastResult = reachability;
    onChange(reachability);
    answerEmitter.emit(reachability);
  }

  function requestProbe() {
    isProbeRequested = true;
    cancelTimeout ??= scope.startTimer(
      () => endProbe(session.isConnected() ? 'offline' : 'unknown'),
      PROBE_TIMEOUT_MS,
    );
    session.schedulePresence();
  }

  function probeIfVisible() {
    if (services.visibility.isVisible()) {
      requestProbe();
    }
  }

  async function applyPeerPresence(transaction, presence) {
    const probeCount = (await transaction.get(recordKey)) ?? 0;
    if (!isProbeRequested && presence.probeCount >= probeCount) {
      endProbe('online');
    }
  }

  // Read from the database, because another tab may have stored the answer.
  const answerTask = scope.createTask('read_probe_answer', () =>
    session.runTransaction(async transaction =>
      applyPeerPresence(
        transaction,
        await session.getPeerPresence(transaction),
      ),
    ),
  );
  session.onPeerPresence(answerTask.requestRun);
  scope.addCleanup(() => answerEmitter.emit('offline'));

  return {
    getProbeCount,
    requestProbe,
    /** Repeats a probe that timed out without the relay, once the relay is connected. */
    probeIfReconnected() {
      if (lastResult === 'unknown' && session.isConnected()) {
        lastResult = null;
        onChange('checking');
        requestProbe();
      }
    },
    startProbing() {
      scope.addCleanup(services.visibility.onChange(probeIfVisible));
      scope.addCleanup(services.network.onChange(probeIfVisible));
      scope.startInterval(probeIfVisible, PROBE_INTERVAL_MS);
      probeIfVisible();
    },
    testConnection() {
      const startedAtMs = services.clock.getMonotonicMs();
      cancelTimeout?.();
      cancelTimeout = null;
      requestProbe();
      session.publishPresence();
      return new Promise(resolve => {
        const unsubscribe = answerEmitter.subscribe(reachability => {
          unsubscribe();
          const roundTripMs = Math.round(
            services.clock.getMonotonicMs() - startedAtMs,
          );
          resolve(reachability === 'online' ? roundTripMs : null);
        });
      });
    },
  };
}
