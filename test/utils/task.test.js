import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeLogger } from '../../dev/fakes/fakeLogger';
import { createTask } from '../../src/utils/task';

function createTestTask(callback, logger = createFakeLogger()) {
  return createTask({ clock: createFakeClock(), logger }, 'sample', callback);
}

const createFailingCallback = () =>
  jest.fn().mockRejectedValue(new TypeError('+12025550119'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('merges the requests made during a run into one more run', async () => {
  const callback = jest.fn().mockResolvedValue();
  const task = createTestTask(callback);

  task.requestRun();
  task.requestRun();
  task.requestRun();
  await task.waitUntilIdle();

  expect(callback).toHaveBeenCalledTimes(2);
});

test('repeats a failed run until it succeeds', async () => {
  const callback = jest
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue();

  createTestTask(callback).requestRun();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(callback).toHaveBeenCalledTimes(2);
});

test('backs off to one run every 30 seconds', async () => {
  const callback = createFailingCallback();
  createTestTask(callback).requestRun();
  await jest.advanceTimersByTimeAsync(120_000);
  callback.mockClear();

  await jest.advanceTimersByTimeAsync(300_000);

  expect(callback).toHaveBeenCalledTimes(10);
});

test('keeps the earlier of two scheduled runs', async () => {
  const callback = jest.fn().mockResolvedValue();
  const task = createTestTask(callback);

  task.scheduleRun(100);
  task.scheduleRun(5000);
  await jest.advanceTimersByTimeAsync(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('stops retrying when it is closed', async () => {
  const callback = createFailingCallback();
  const task = createTestTask(callback);

  task.requestRun();
  task.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('logs a failure without its message', async () => {
  const logger = createFakeLogger();

  createTestTask(createFailingCallback(), logger).requestRun();
  await jest.advanceTimersByTimeAsync(0);

  expect(logger.listWarnings()).toEqual([
    {
      eventName: 'task_failed',
      details: { taskName: 'sample', code: 'TypeError' },
    },
  ]);
});
