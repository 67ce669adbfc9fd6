import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkService } from '../../src/platform/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { ipAddress: '192.0.2.1', strength: 80 },
};
const OFFLINE = { type: 'none', isConnected: false, details: null };

/** Returns the values that `onChange` reports for a sequence of NetInfo states. */
function listChanges(...states) {
  const changes = [];
  createNetworkService().onChange(isOnline => changes.push(isOnline));
  const [handleState] = addEventListener.mock.lastCall;
  states.forEach(state => handleState(state));
  return changes;
}

test('is online until NetInfo reports otherwise', () => {
  expect(createNetworkService().isOnline()).toBe(true);
});

test('reports a start without a network', () => {
  expect(listChanges(OFFLINE)).toEqual([false]);
});

test('reports losing and regaining the network', () => {
  expect(listChanges(WIFI, OFFLINE, WIFI)).toEqual([false, true]);
});

test.each([
  ['a move to mobile data', { type: 'cellular' }],
  ['a move to another Wi-Fi network', { details: { ipAddress: '192.0.2.2' } }],
  ['a change of the uplink', { isInternetReachable: false }],
])('reports %s', (_description, changes) => {
  expect(listChanges(WIFI, { ...WIFI, ...changes })).toEqual([true]);
});

test('ignores a change of signal strength', () => {
  const details = { ...WIFI.details, strength: 20 };

  expect(listChanges(WIFI, { ...WIFI, details })).toEqual([]);
});

test('disables the reachability requests to a third party', () => {
  createNetworkService();

  const [configuration] = configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
