import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/durations';
import { formatLocalTime, getCalendarDate } from '../utils/localTime';

const CLOCK_OPTIONS = { hour: 'numeric', minute: '2-digit' };
const DAYS_PER_WEEK = 7;

/**
 * Returns functions that format a timestamp as seen at `currentTimeMs`.
 *
 * @param {object} options
 * @param {import('i18next').TFunction} options.t
 * @param {string} options.locale A BCP 47 tag.
 * @param {number} options.currentTimeMs
 */
export function createTimeFormat({ t, locale, currentTimeMs }) {
  function formatWithOptions(timeMs, options) {
    return formatLocalTime(timeMs, locale, options);
  }

  function countDaysSince(timeMs) {
    return differenceInCalendarDays(
      getCalendarDate(currentTimeMs),
      getCalendarDate(timeMs),
    );
  }

  function getDateOptions(timeMs) {
    const options = { month: 'short', day: 'numeric' };
    return isSameYear(getCalendarDate(timeMs), getCalendarDate(currentTimeMs))
      ? options
      : { ...options, year: 'numeric' };
  }

  function formatClockTime(timeMs) {
    return formatWithOptions(timeMs, CLOCK_OPTIONS);
  }

  function formatDate(timeMs) {
    return formatWithOptions(timeMs, getDateOptions(timeMs));
  }

  function formatDateTime(timeMs) {
    return formatWithOptions(timeMs, {
      ...getDateOptions(timeMs),
      ...CLOCK_OPTIONS,
    });
  }

  function formatDay(timeMs) {
    const dayCount = countDaysSince(timeMs);
    if (dayCount <= 0) {
      return t('time.today');
    }
    return dayCount === 1 ? t('time.yesterday') : formatDate(timeMs);
  }

  function formatListTime(timeMs) {
    if (Math.abs(currentTimeMs - timeMs) < MINUTE_MS) {
      return t('time.now');
    }
    const dayCount = countDaysSince(timeMs);
    if (dayCount <= 0) {
      return formatClockTime(timeMs);
    }
    return dayCount > 1 && dayCount < DAYS_PER_WEEK
      ? formatWithOptions(timeMs, { weekday: 'short' })
      : formatDay(timeMs);
  }

  // Hermes has no Intl.RelativeTimeFormat.
  function formatTimeAgo(timeMs) {
    const ageMs = currentTimeMs - timeMs;
    if (ageMs < MINUTE_MS) {
      return t('time.justNow');
    }
    if (ageMs < HOUR_MS) {
      return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    }
    return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  }

  return {
    formatClockTime,
    formatDate,
    formatDateTime,
    formatDay,
    formatListTime,
    formatTimeAgo,
  };
}

/** Formats `secondCount` as minutes and seconds, for example "9:05". */
export function formatCountdown(secondCount) {
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}
