import { MINUTE_MS } from '../utils/durations';

const DRAIN_KEY = 'sharer/eventDrain';

/** Bounds how long one transaction blocks the UI, with five links. */
const BATCH_SIZE = 16;

/**
 * `eventIds` are those of the last batch, which the native queue delivers
 * again after a kill between the commit and the acknowledgement.
 */
const INITIAL_STATE = { eventIds: [], lastArrivalAt: null };

/**
 * Returns the task that moves the native queue's events into the database.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export async function createEventDrain(
  core,
  { replySender, smsForwarder, store },
) {
  const { database, scope, serverClock, services } = core;
  const { clock, sms } = services;
  // A server time that precedes every event in the queue.
  let queueEmptyAt = serverClock.getMeasuredTimeMs();

  /** Converts to server time. The lower bounds keep the order across clock jumps. */
  function getArrivalTime(event, lastArrivalAt) {
    const nowMs = serverClock.getTimeMs();
    const ageMs = Math.max(0, clock.getTimeMs() - event.deviceTimeMs);
    const wasClockAhead =
      serverClock.isSynchronized() && lastArrivalAt > nowMs + MINUTE_MS;
    const linkTimes = store
      .getState()
      .devices.filter(device => event.linkIds.includes(device.linkId))
      .map(device => device.linkedAt);
    return Math.max(
      nowMs - ageMs,
      queueEmptyAt,
      wasClockAhead ? 0 : lastArrivalAt + 1,
      ...linkTimes,
    );
  }

  async function storeEvents(transaction, events, sims) {
    const state = (await transaction.get(DRAIN_KEY)) ?? INITIAL_STATE;
    let { lastArrivalAt } = state;
    for (const event of events.filter(
      ({ eventId }) => !state.eventIds.includes(eventId),
    )) {
      if (event.type === 'received') {
        lastArrivalAt = getArrivalTime(event, lastArrivalAt ?? 0);
        await smsForwarder.forwardSms(transaction, event, {
          sims,
          createdAt: lastArrivalAt,
        });
      } else {
        await replySender.acceptRadioEvent(transaction, event);
      }
    }
    transaction.set(DRAIN_KEY, {
      eventIds: events.map(event => event.eventId),
      lastArrivalAt,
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

  const showLastArrival = state =>
    store.setState({ lastRelayedAt: state?.lastArrivalAt ?? null });
  scope.addCleanup(database.onRecordChange(DRAIN_KEY, showLastArrival));
  showLastArrival(await database.readRecord(DRAIN_KEY));

  return task;
}
