import { createFakeServices } from '../../dev/fakes/fakeServices';
import { startConnection } from '../../src/relay/connection';
import { SECOND_MS } from '../../src/utils/durations';
import { createScope } from '../../src/utils/scope';
import { registerTeardown } from '../support/teardown';

const PENDING_REQUEST = new Promise(() => {});

async function openConnection(options) {
  const resetConnection = jest.fn();
  const services = {
    ...createFakeServices(options),
    loadRelayClient: async () => ({
      signIn: async () => 'uid',
      resetConnection,
    }),
  };
  const scope = createScope(services);
  registerTeardown(scope.close);
  const connection = startConnection({ scope, services }, jest.fn());
  await connection.signIn();

  /** Advances the clock by `secondCount`, and returns the seconds in which a reset started. */
  async function listResetSeconds(secondCount) {
    const resetSeconds = [];
    for (let second = 1; second <= secondCount; second += 1) {
      resetConnection.mockImplementation(() => resetSeconds.push(second));
      services.clock.advanceTime(SECOND_MS);
      await Promise.resolve();
    }
    return resetSeconds;
  }

  return { connection, listResetSeconds };
}

test('resets at doubling intervals while a request is pending', async () => {
  const { connection, listResetSeconds } = await openConnection();

  connection.resetWhileStalled(PENDING_REQUEST);

  expect(await listResetSeconds(300)).toEqual([30, 90, 210]);
});

test('does not reset after the request has settled', async () => {
  const { connection, listResetSeconds } = await openConnection();

  await connection.resetWhileStalled(Promise.resolve());

  expect(await listResetSeconds(60)).toEqual([]);
});

test('does not reset while the device is offline', async () => {
  const { connection, listResetSeconds } = await openConnection({
    isOnline: false,
  });

  connection.resetWhileStalled(PENDING_REQUEST);

  expect(await listResetSeconds(60)).toEqual([]);
});
