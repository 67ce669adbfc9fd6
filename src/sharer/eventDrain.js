import { MINUTE_MS } from '../utils/durations';

const DRAIN_KEY = 'sharer/eventDrain';

/** Bounds how long one transaction holds the lock, with five links. */
const BATCH_SIZE = 16;

/**
 * `eventIds` are those of the last batch, which the native queue delivers
 * again after a kill between the commit and the acknowledgement. `lastArrival`
 * is the last text's `createdAt`, and `measuredAt` of the offset behind it.
 */
const INITIAL_STATE = { eventIds: [], lastArrival: null };

/**
 * Returns the task that moves the native queue's events into the database.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export async function createEventDrain(
  core,
  { links, replySender, smsForwarder, store },
) {
  const { database, scope, serverClock, services } = core;
  const { clock, sms } = services;
  // A server time that precedes every event in the queue.
  let queueEmptyAt = serverClock.getMeasuredTimeMs();

  /** Keeps texts in order, until a newer measurement shows that the clock was ahead. */
  function getEarliestNextTime(lastArrival) {
    if (lastArrival === null) {
      return 0;
    }
    const wasClockAhead =
      serverClock.getMeasuredTimeMs() > lastArrival.measuredAt &&
      lastArrival.createdAt > serverClock.getTimeMs() + MINUTE_MS;
    return wasClockAhead ? 0 : lastArrival.createdAt + 1;
  }

  function getArrival(event, lastArrival) {
    const ageMs = Math.max(0, clock.getTimeMs() - event.deviceTimeMs);
    const linkTimes = store
      .getState()
      .devices.filter(device => event.linkIds.includes(device.linkId))
      .map(device => device.linkedAt);
    const createdAt = Math.max(
      serverClock.getTimeMs() - ageMs,
      getEarliestNextTime(lastArrival),
      queueEmptyAt,
      ...linkTimes,
    );
    return { createdAt, measuredAt: serverClock.getMeasuredTimeMs() };
  }

  async function storeEvents(transaction, events, sims) {
    const [storedState] = await transaction.getMany([
      DRAIN_KEY,
      ...links.listDeliveryKeys(),
    ]);
    const state = storedState ?? INITIAL_STATE;
    const newEvents = events.filter(
      ({ eventId }) => !state.eventIds.includes(eventId),
    );
    let { lastArrival } = state;
    for (const event of newEvents) {
      if (event.type === 'received') {
        lastArrival = getArrival(event, lastArrival);
        await smsForwarder.forwardSms(transaction, event, {
          sims,
          createdAt: lastArrival.createdAt,
        });
      } else {
        await replySender.acceptRadioEvent(transaction, event);
      }
    }
    transaction.set(DRAIN_KEY, {
      eventIds: events.map(event => event.eventId),
      lastArrival,
    });
  }

  const task = scope.createTask('drain_events', async () => {
    const measuredAt = serverClock.getMeasuredTimeMs();
    const [events, sims] = await Promise.all([
      sms.readEvents(BATCH_SIZE),
      sms.listSims(),
    ]);
    if (events.length === 0) {
      queueEmptyAt = measuredAt;
      return;
    }
    services.foregroundService.extendWakeLock();
    await database.runTransaction(transaction =>
      storeEvents(transaction, events, sims),
    );
    await sms.acknowledgeEvents(events.map(event => event.eventId));
    task.requestRun();
  });

  const setLastRelayedAt = state =>
    store.setState({ lastRelayedAt: state?.lastArrival?.createdAt ?? null });
  scope.addCleanup(database.onRecordChange(DRAIN_KEY, setLastRelayedAt));
  setLastRelayedAt(await database.readRecord(DRAIN_KEY));

  return task;
}
