import { HOUR_MS } from '../../src/utils/durations';
import { getPhoneNotice, getSendNotice } from '../../src/utils/phoneNotices';

const NOW_MS = 100 * HOUR_MS;
const LOW_BATTERY = { percent: 5, isCharging: false };

function createStatus(phoneFields, isOffline = false) {
  const phone = {
    reachability: 'online',
    lastSeenAt: NOW_MS,
    battery: null,
    isPaused: false,
    sims: [{ slotIndex: 1 }],
    issues: [],
    ...phoneFields,
  };
  return { phone, isOffline, nowMs: NOW_MS };
}

describe('getPhoneNotice', () => {
  test.each([
    [{}, null],
    [{ battery: { percent: 5, isCharging: true } }, null],
    [{ reachability: 'checking', lastSeenAt: 0 }, null],
    [{ battery: LOW_BATTERY }, 'low_battery'],
    [{ battery: LOW_BATTERY, isPaused: true }, 'paused'],
    [{ sims: [], issues: ['phone_state_denied'] }, 'phone_state_denied'],
    [{ reachability: 'offline', lastSeenAt: null }, 'phone_offline'],
    [
      { reachability: 'offline', lastSeenAt: NOW_MS - 2 * HOUR_MS },
      'phone_offline',
    ],
    [
      { reachability: 'offline', lastSeenAt: NOW_MS - 2 * HOUR_MS - 1 },
      'phone_silent',
    ],
  ])('maps %j to %s', (phoneFields, expectedNotice) => {
    expect(getPhoneNotice(createStatus(phoneFields))).toBe(expectedNotice);
  });

  test('does not report the phone as offline when this device is', () => {
    expect(
      getPhoneNotice(createStatus({ reachability: 'offline' }, true)),
    ).toBe('device_offline');
  });
});

describe('getSendNotice', () => {
  test('ignores problems that do not affect sending', () => {
    const status = createStatus({
      battery: LOW_BATTERY,
      issues: ['receive_sms_denied'],
    });

    expect(getSendNotice(status)).toBeNull();
  });

  test('reports a refusal before a delay', () => {
    expect(getSendNotice(createStatus({ isPaused: true }, true))).toBe(
      'paused',
    );
  });
});
