import { MINUTE_MS } from '../../src/utils/durations';
import { formatLocalTime, getCalendarDate } from '../../src/utils/localTime';

const { DateTimeFormat } = Intl;
const TIME_MS = Date.UTC(2027, 0, 9, 1, 0);

/** Changes the zone of `Intl` and not of `Date`, as travel does on Hermes. */
function setTimeZone(timeZone) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, timeZone }),
    );
  jest.advanceTimersByTime(MINUTE_MS);
}

function readInBothZones(readValue) {
  return ['Asia/Karachi', 'America/New_York'].map(timeZone => {
    setTimeZone(timeZone);
    return readValue();
  });
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('formats a time in the new zone after travel', () => {
  const times = readInBothZones(() =>
    formatLocalTime(TIME_MS, 'en-GB', { timeStyle: 'short' }),
  );

  expect(times).toEqual(['06:00', '20:00']);
});

test('returns the calendar date of the new zone after travel', () => {
  expect(readInBothZones(() => getCalendarDate(TIME_MS).getDate())).toEqual([
    9, 8,
  ]);
});
