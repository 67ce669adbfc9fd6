import { backdateSnapshots, listChannelSnapshots } from './relayAdmin';
import { registerTeardown } from './teardown';
import { waitUntil } from './waitUntil';

const TIMESTAMP_NAME_PATTERN = /(At|AtServer|TimeMs)$/;

/** Adds `shiftMs` to the timestamp fields of a document, or of each one in a list. */
function shiftTimestamps(value, shiftMs) {
  if (Array.isArray(value)) {
    return value.map(item => shiftTimestamps(item, shiftMs));
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  const fields = Object.entries(value).map(([name, field]) => [
    name,
    TIMESTAMP_NAME_PATTERN.test(name) && typeof field === 'number'
      ? field + shiftMs
      : field,
  ]);
  return Object.fromEntries(fields);
}

/** Every relay call takes a `channelId`, a request that has one, or nothing. */
function getChannelId(firstArgument) {
  return firstArgument?.channelId ?? firstArgument;
}

/**
 * The virtual time that a set of devices shares with the server. The
 * emulator's clock can't move, so advancing backdates the stored documents and
 * adds the same duration to every timestamp that a device reads.
 */
function createTimeline() {
  const clocks = new Set();
  const channelIds = new Set();
  const activeCalls = new Set();
  let shiftMs = 0;
  let activeAdvance = null;

  /** Delays the request while time is advancing, and shifts its result. */
  async function runCall({ sendRequest, isConnected }) {
    while (activeAdvance) {
      await activeAdvance;
    }
    const call = { isConnected };
    activeCalls.add(call);
    try {
      const result = await sendRequest();
      return shiftTimestamps(result, shiftMs);
    } finally {
      activeCalls.delete(call);
    }
  }

  function shiftObserver(observer) {
    return {
      ...observer,
      onValue: value => observer.onValue(shiftTimestamps(value, shiftMs)),
    };
  }

  function callMember({ relayClient, isConnected }, name, args) {
    const channelId = getChannelId(args[0]);
    if (typeof channelId === 'string') {
      channelIds.add(channelId);
    }
    // The last argument of a `watch…` member is its observer.
    return name.startsWith('watch')
      ? relayClient[name](...args.slice(0, -1), shiftObserver(args.at(-1)))
      : runCall({ sendRequest: () => relayClient[name](...args), isConnected });
  }

  async function applyShift(durationMs) {
    // A request in flight would add the new `shiftMs` to a timestamp that is not backdated.
    await waitUntil(() => ![...activeCalls].some(call => call.isConnected()));
    const snapshots = await Promise.all(
      [...channelIds].map(listChannelSnapshots),
    );
    shiftMs += durationMs;
    clocks.forEach(clock => clock.advanceTime(durationMs));
    await backdateSnapshots(snapshots.flat(), durationMs);
  }

  return {
    getServerTimeMs: () => Date.now() + shiftMs,
    addClock(clock) {
      if (!clocks.has(clock)) {
        clocks.add(clock);
        clock.advanceTime(shiftMs);
      }
    },
    /** `isConnected` tells whether the requests of `relayClient` can settle. */
    bindRelayClient(relayClient, isConnected) {
      const members = Object.keys(relayClient).map(name => [
        name,
        (...args) => callMember({ relayClient, isConnected }, name, args),
      ]);
      return Object.fromEntries(members);
    },
    async advanceTime(durationMs) {
      activeAdvance = applyShift(durationMs).finally(() => {
        activeAdvance = null;
      });
      await activeAdvance;
    },
  };
}

let testTimeline = null;

/** Returns the timeline that the devices of the current test share by default. */
export function getTestTimeline() {
  if (testTimeline === null) {
    testTimeline = createTimeline();
    registerTeardown(() => {
      testTimeline = null;
    });
  }
  return testTimeline;
}

/** Lets `durationMs` pass on every device of the current test and on the server. */
export function advanceTime(durationMs) {
  return getTestTimeline().advanceTime(durationMs);
}

export function getServerTimeMs() {
  return getTestTimeline().getServerTimeMs();
}
