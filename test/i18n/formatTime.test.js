import { createTimeFormat, formatCountdown } from '../../src/i18n/formatTime';
import { createI18n } from '../../src/i18n/i18n';

const parseLocalTime = text => new Date(text).getTime();

const timeFormat = createTimeFormat({
  t: createI18n().t,
  locale: 'en-GB',
  currentTimeMs: parseLocalTime('2027-01-09T15:00:00'),
});

test.each([
  ['2027-01-09T15:00:20', 'Now'],
  ['2027-01-09T14:59:01', 'Now'],
  ['2027-01-09T14:59:00', '14:59'],
  ['2027-01-08T23:59:00', 'Yesterday'],
  ['2027-01-03T10:00:00', 'Sun'],
  ['2027-01-02T23:00:00', '2 Jan'],
  ['2026-12-14T10:00:00', '14 Dec 2026'],
])('formats the list time of %s as %s', (time, expectedText) => {
  expect(timeFormat.formatListTime(parseLocalTime(time))).toBe(expectedText);
});

test.each([
  ['2027-01-09T00:00:00', 'Today'],
  ['2027-01-08T00:00:00', 'Yesterday'],
  ['2027-01-07T23:59:00', '7 Jan'],
])('formats the day of %s as %s', (time, expectedText) => {
  expect(timeFormat.formatDay(parseLocalTime(time))).toBe(expectedText);
});

test.each([
  ['2027-01-09T15:05:00', 'just now'],
  ['2027-01-09T14:59:00', '1 minute ago'],
  ['2027-01-09T14:00:01', '59 minutes ago'],
  ['2027-01-09T14:00:00', '1 hour ago'],
  ['2027-01-07T12:00:00', '2 days ago'],
])('formats the age of %s as %s', (time, expectedText) => {
  expect(timeFormat.formatTimeAgo(parseLocalTime(time))).toBe(expectedText);
});

test.each([
  [600, '10:00'],
  [65, '1:05'],
  [0, '0:00'],
])('formats a countdown of %d seconds as %s', (secondCount, expectedText) => {
  expect(formatCountdown(secondCount)).toBe(expectedText);
});
