import { createPlatformServices } from '../../src/platform/services';
import { watchAppUpdates } from '../../src/platform/appUpdates.web';
import { createRuntime } from '../../src/runtime/runtime';
import { createFakeServices } from '../fakes/fakeServices';
import { SAMPLE_CONTACTS } from '../sampleData';
import { createCommands } from './commands';
import { connectToDevPage } from './devPageBridge';

const BROWSER_FAKE_NAMES = ['clock', 'network', 'push'];

/** A cross-origin frame may not show notifications or ask for the permission. */
const FRAMED_BROWSER_FAKE_NAMES = [
  ...BROWSER_FAKE_NAMES,
  'camera',
  'notifications',
  'permissions',
  'QrScanner',
];

const PHONE_FAKE_NAMES = [
  ...FRAMED_BROWSER_FAKE_NAMES,
  'contacts',
  'device',
  'foregroundService',
  'screenLock',
  'sms',
  'systemSettings',
];

/** The fakes whose state is kept in `localStorage`, so that a reload restores it. */
const PERSISTENT_FAKE_NAMES = ['device', 'permissions', 'sms'];

function listFakeNames(platform, isFramed) {
  if (platform !== 'web') {
    return PHONE_FAKE_NAMES;
  }
  return isFramed ? FRAMED_BROWSER_FAKE_NAMES : BROWSER_FAKE_NAMES;
}

function persistStore(store, storageKey) {
  store.setState(JSON.parse(localStorage.getItem(storageKey) ?? '{}'));
  store.subscribe(state =>
    localStorage.setItem(storageKey, JSON.stringify(state)),
  );
}

function createFakes({ platform, deviceName }, { isFramed, isOnline }) {
  const allFakes = createFakeServices({
    platform,
    deviceName,
    isOnline,
    contacts: SAMPLE_CONTACTS,
    permissionStatus: 'undetermined',
  });
  const fakes = Object.fromEntries(
    listFakeNames(platform, isFramed).map(name => [name, allFakes[name]]),
  );
  PERSISTENT_FAKE_NAMES.filter(name => fakes[name]).forEach(name =>
    persistStore(fakes[name].store, `fake.${name}`),
  );
  return fakes;
}

/**
 * Creates the runtime of `device` on the browser's real services, with
 * fakes for what the browser lacks or the control panel changes. Browser tests
 * reach it through `window.devDevice`.
 */
export function createBrowserRuntime(device) {
  const services = createPlatformServices();
  const isFramed = window.parent !== window;
  const fakes = createFakes(device, {
    isFramed,
    isOnline: services.network.isOnline(),
  });
  services.network.onChange(fakes.network.setOnline);

  const runtime = createRuntime({
    ...services,
    ...fakes,
    async loadRelayClient() {
      const { loadRelayClient } = await import('../loadRelayClient');
      return loadRelayClient(window.location.origin, fakes.network);
    },
  });

  window.devDevice = {
    runtime,
    fakes,
    commands: createCommands(runtime, fakes),
  };
  if (isFramed) {
    connectToDevPage(window.devDevice);
  } else if (device.platform === 'web') {
    watchAppUpdates(runtime);
  }
  return runtime;
}
