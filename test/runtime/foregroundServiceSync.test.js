import { createStore } from 'zustand/vanilla';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createI18n } from '../../src/i18n/i18n';
import { startForegroundServiceSync } from '../../src/runtime/foregroundServiceSync';
import { waitUntil } from '../support/waitUntil';

const DEVICE = { isBroken: false };

const createSharer = devices => ({
  store: createStore(() => ({ devices, isPaused: false })),
});
const createReceiver = status => ({
  store: createStore(() => ({ link: { status } })),
});

function startSync(state, services = createFakeServices()) {
  const store = createStore(() => ({
    sharer: null,
    receiver: null,
    hasPendingUnlinks: false,
    ...state,
  }));
  const i18n = createI18n();
  const stopSync = startForegroundServiceSync({ store, i18n, services });
  return { ...services, store, i18n, stopSync };
}

describe('on a sharer', () => {
  test('starts the service with the first link', () => {
    const sharer = createSharer([]);
    const { foregroundService } = startSync({ sharer });

    sharer.store.setState({ devices: [DEVICE] });

    expect(foregroundService.getNotification()).toEqual({
      channelName: 'Connection status',
      title: 'Sharing texts with 1 device',
      body: 'Linked devices can read new texts and send from this phone.',
      action: 'pause',
      actionLabel: 'Pause',
    });
  });

  test('counts only the links that work', () => {
    const sharer = createSharer([DEVICE, DEVICE, { isBroken: true }]);

    const { foregroundService } = startSync({ sharer });

    expect(foregroundService.getNotification().title).toBe(
      'Sharing texts with 2 devices',
    );
  });

  test('offers Resume while paused', () => {
    const sharer = createSharer([DEVICE]);
    const { foregroundService } = startSync({ sharer });

    sharer.store.setState({ isPaused: true });

    expect(foregroundService.getNotification()).toMatchObject({
      title: 'Sharing with 1 device is paused',
      action: 'resume',
      actionLabel: 'Resume',
    });
  });

  test('stops the service with the last link', () => {
    const sharer = createSharer([DEVICE]);
    const { foregroundService } = startSync({ sharer });

    sharer.store.setState({ devices: [] });

    expect(foregroundService.isRunning()).toBe(false);
  });

  test('keeps showing that it shares while another device is being unlinked', () => {
    const { foregroundService } = startSync({
      sharer: createSharer([DEVICE]),
      hasPendingUnlinks: true,
    });

    expect(foregroundService.getNotification().action).toBe('pause');
  });

  test('ignores a change that the notification does not show', () => {
    const sharer = createSharer([DEVICE]);
    const { foregroundService } = startSync({ sharer });
    const startService = jest.spyOn(foregroundService, 'startService');

    sharer.store.setState({ lastRelayedAt: 1000 });

    expect(startService).not.toHaveBeenCalled();
  });
});

describe('on a receiver', () => {
  test.each([
    ['none', false],
    ['pending', true],
    ['active', true],
    ['broken', false],
  ])('with link status %s, isRunning is %p', (status, expected) => {
    const { foregroundService } = startSync({
      receiver: createReceiver(status),
    });

    expect(foregroundService.isRunning()).toBe(expected);
  });

  test('offers no action', () => {
    const { foregroundService } = startSync({
      receiver: createReceiver('active'),
    });

    expect(foregroundService.getNotification()).toMatchObject({
      title: 'Ready for new texts',
      action: null,
      actionLabel: null,
    });
  });
});

test('runs the service for a pending unlink without a role', () => {
  const { foregroundService } = startSync({ hasPendingUnlinks: true });

  expect(foregroundService.getNotification().title).toBe('Unlinking…');
});

test('stops a service that an earlier process left running', async () => {
  const services = createFakeServices();
  await services.foregroundService.startService({ title: 'Stale' });

  startSync({}, services);

  expect(services.foregroundService.isRunning()).toBe(false);
});

test('watches a role that is chosen later', () => {
  const { foregroundService, store } = startSync({});
  const receiver = createReceiver('none');
  store.setState({ receiver });

  receiver.store.setState({ link: { status: 'active' } });

  expect(foregroundService.isRunning()).toBe(true);
});

test('follows the language', async () => {
  const { foregroundService, i18n } = startSync({
    sharer: createSharer([DEVICE]),
  });
  i18n.addResource('es', 'translation', 'service.pause', 'Pausar');

  await i18n.changeLanguage('es');

  expect(foregroundService.getNotification().actionLabel).toBe('Pausar');
});

test('repeats the start when the app comes to the foreground', () => {
  const { foregroundService, visibility } = startSync(
    { sharer: createSharer([DEVICE]) },
    createFakeServices({ isVisible: false }),
  );
  const startService = jest.spyOn(foregroundService, 'startService');

  visibility.setVisible(true);

  expect(startService).toHaveBeenCalledTimes(1);
});

test('retries a failed start on the next change', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.foregroundService, 'startService')
    .mockRejectedValueOnce(new Error('disk is full'));
  const sharer = createSharer([DEVICE]);
  startSync({ sharer }, services);
  await waitUntil(() => services.logger.listWarnings().length > 0);

  sharer.store.setState({ lastRelayedAt: 1000 });

  expect(services.foregroundService.isRunning()).toBe(true);
});

test('leaves the service as it is after it has stopped watching', () => {
  const sharer = createSharer([DEVICE]);
  const { foregroundService, stopSync } = startSync({ sharer });

  stopSync();
  sharer.store.setState({ devices: [] });

  expect(foregroundService.isRunning()).toBe(true);
});
