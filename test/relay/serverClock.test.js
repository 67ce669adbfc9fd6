import { createFakeServices } from '../../dev/fakes/fakeServices';
import { loadServerClock } from '../../src/relay/serverClock';
import { openDatabase } from '../../src/storage/database';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';

const SERVER_TIME_MS = Date.UTC(2027, 0, 9);

/** Measures against a server that takes its timestamp halfway through `roundTripMs`. */
async function createMeasuredClock(roundTripMs = 0) {
  const services = createFakeServices();
  const { clock } = services;
  const database = await openDatabase(services, jest.fn());
  const serverClock = await loadServerClock({ clock, database });
  await serverClock.measureOffset(
    async () => clock.advanceTime(roundTripMs),
    async () => SERVER_TIME_MS,
  );
  return { clock, database, serverClock };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('adds half of the round trip to the server timestamp', async () => {
  const { serverClock } = await createMeasuredClock(200);

  expect(serverClock.getTimeMs()).toBe(SERVER_TIME_MS + 100);
});

test('rejects a measurement that waited for the network', async () => {
  await expect(createMeasuredClock(MINUTE_MS)).rejects.toMatchObject({
    reason: 'measurement_failed',
  });
});

test('restores the offset after a restart', async () => {
  const { clock, database } = await createMeasuredClock();
  clock.advanceTime(HOUR_MS);

  const serverClock = await loadServerClock({ clock, database });

  expect(serverClock.getTimeMs()).toBe(SERVER_TIME_MS + HOUR_MS);
});

test('is not synchronized after a restart', async () => {
  const serverClock = await loadServerClock(await createMeasuredClock());

  expect(serverClock.isSynchronized()).toBe(false);
});

test('is not synchronized after a clock jump', async () => {
  const { clock, serverClock } = await createMeasuredClock();

  clock.setSkew(-MINUTE_MS);

  expect(serverClock.isSynchronized()).toBe(false);
});

test.each([
  [MINUTE_MS, true],
  [MINUTE_MS + 1, false],
])(
  'reports a measurement of age %i ms as fresh: %s',
  async (ageMs, expected) => {
    const { clock, serverClock } = await createMeasuredClock();

    clock.advanceTime(ageMs);

    expect(serverClock.isSynchronized(MINUTE_MS)).toBe(expected);
  },
);

test('keeps the lower bound when the clock jumps ahead', async () => {
  const { clock, serverClock } = await createMeasuredClock();

  clock.setSkew(365 * DAY_MS);

  expect(serverClock.getLowerBoundMs()).toBe(SERVER_TIME_MS);
});

test('does not go back when the clock does', async () => {
  const { clock, serverClock } = await createMeasuredClock();

  clock.setSkew(-365 * DAY_MS);

  expect(serverClock.getTimeMs()).toBe(SERVER_TIME_MS);
});
