import { MINUTE_MS, SECOND_MS } from './durations';

// Hermes keeps `Date` in the time zone that the process started in, so local
// time is taken from `Intl`, whose new formatters use the current zone.

const ZONE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Every time zone's midnight falls on a multiple of this. */
const ZONE_STEP_MS = 15 * MINUTE_MS;

const DATE_OPTIONS = { year: 'numeric', month: 'numeric', day: 'numeric' };

// `Intl` is slow on a phone, and every list row needs it.
const formatterCache = new Map();
const calendarDateCache = new Map();
let timeZone = null;
let zoneCheckedAt = 0;

function clearCachesOnZoneChange() {
  if (Math.abs(Date.now() - zoneCheckedAt) < ZONE_CHECK_INTERVAL_MS) {
    return;
  }
  zoneCheckedAt = Date.now();
  const currentZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (currentZone !== timeZone) {
    timeZone = currentZone;
    formatterCache.clear();
    calendarDateCache.clear();
  }
}

function getCachedValue(cache, key, createValue) {
  clearCachesOnZoneChange();
  if (!cache.has(key)) {
    cache.set(key, createValue());
  }
  return cache.get(key);
}

export function formatLocalTime(timeMs, locale, options) {
  const formatter = getCachedValue(
    formatterCache,
    JSON.stringify([locale, options]),
    () => new Intl.DateTimeFormat(locale, options),
  );
  return formatter.format(timeMs);
}

/** Returns a `Date` with the local year, month and day of `timeMs`. */
export function getCalendarDate(timeMs) {
  return getCachedValue(
    calendarDateCache,
    Math.floor(timeMs / ZONE_STEP_MS),
    () => {
      const [month, day, year] = formatLocalTime(timeMs, 'en-US', DATE_OPTIONS)
        .match(/\d+/g)
        .map(Number);
      return new Date(year, month - 1, day);
    },
  );
}
