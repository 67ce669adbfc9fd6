import { LOW_BATTERY_PERCENT } from '../protocol/limits';
import { HOUR_MS } from './durations';

/** @typedef {import('../types/ReceiverTypes').PhoneState} PhoneState */

/**
 * @typedef {'device_offline' | 'phone_silent' | 'paused' | 'receive_sms_denied'
 *   | 'phone_offline' | 'send_sms_denied' | 'phone_state_denied' | 'no_sim'
 *   | 'low_battery'} PhoneNotice
 */

/** An idle sharer writes its presence once an hour. */
const MAX_SILENCE_MS = 2 * HOUR_MS;

/** @param {import('../types/ModelTypes').Battery | null} battery */
export function isBatteryLow(battery) {
  return (
    battery !== null &&
    !battery.isCharging &&
    battery.percent <= LOW_BATTERY_PERCENT
  );
}

/**
 * Returns the most serious problem, so that banners never stack.
 *
 * @param {{ phone: PhoneState, isOffline: boolean, nowMs: number }} status
 * @returns {PhoneNotice | null}
 */
export function getPhoneNotice({ phone, isOffline, nowMs }) {
  const isPhoneOffline = phone.reachability === 'offline';
  const isSilent = nowMs - (phone.lastSeenAt ?? nowMs) > MAX_SILENCE_MS;
  return findActiveNotice([
    ['device_offline', isOffline],
    ['phone_silent', isPhoneOffline && isSilent],
    ['paused', phone.isPaused],
    ['receive_sms_denied', phone.issues.includes('receive_sms_denied')],
    ['phone_offline', isPhoneOffline],
    ['send_sms_denied', phone.issues.includes('send_sms_denied')],
    ['phone_state_denied', phone.issues.includes('phone_state_denied')],
    ['no_sim', phone.sims.length === 0],
    ['low_battery', isBatteryLow(phone.battery)],
  ]);
}

/**
 * Returns what would stop or delay a reply, or null.
 *
 * @param {{ phone: PhoneState, isOffline: boolean }} status
 * @returns {PhoneNotice | null}
 */
export function getSendNotice({ phone, isOffline }) {
  return findActiveNotice([
    ['paused', phone.isPaused],
    ['send_sms_denied', phone.issues.includes('send_sms_denied')],
    ['phone_state_denied', phone.issues.includes('phone_state_denied')],
    ['no_sim', phone.sims.length === 0],
    ['device_offline', isOffline],
    ['phone_offline', phone.reachability === 'offline'],
  ]);
}

function findActiveNotice(conditionsByPriority) {
  return conditionsByPriority.find(([, isActive]) => isActive)?.[0] ?? null;
}
