import { MINUTE_MS } from '../../src/utils/durations';
import { buildThreadRows } from '../../src/utils/threadRows';

const NOON_MS = new Date(2027, 0, 9, 12).getTime();
const MIDNIGHT_MS = new Date(2027, 0, 10).getTime();

function buildRows(firstFields, secondFields, firstUnreadMessageId = null) {
  const message = {
    direction: 'out',
    simSlot: 1,
    status: 'sent',
    createdAt: NOON_MS,
  };
  return buildThreadRows(
    [
      { ...message, id: 'first', ...firstFields },
      { ...message, id: 'second', ...secondFields },
    ],
    firstUnreadMessageId,
  );
}

test('joins messages less than five minutes apart under one footer', () => {
  expect(
    buildRows({}, { createdAt: NOON_MS + 5 * MINUTE_MS - 1 }),
  ).toMatchObject([
    { startsDay: true, startsGroup: true, hasFooter: false },
    { startsDay: false, joinsPrevious: true, hasFooter: true },
  ]);
});

test.each([
  ['five minutes', { createdAt: NOON_MS + 5 * MINUTE_MS }],
  ['a change of direction', { direction: 'in' }],
  ['a change of SIM', { simSlot: 2 }],
])('ends a group after %s', (_description, secondFields) => {
  expect(buildRows({}, secondFields)).toMatchObject([
    { hasFooter: true },
    { startsGroup: true, joinsPrevious: false },
  ]);
});

test('starts a day and a group at local midnight', () => {
  const [, row] = buildRows(
    { createdAt: MIDNIGHT_MS - 1 },
    { createdAt: MIDNIGHT_MS },
  );

  expect(row).toMatchObject({ startsDay: true, startsGroup: true });
});

test('starts a group at the unread divider', () => {
  expect(buildRows({}, {}, 'second')).toMatchObject([
    { startsUnread: false },
    { startsUnread: true, startsGroup: true },
  ]);
});

test('gives a footer to a bubble whose status differs from the next', () => {
  expect(buildRows({ status: 'delivered' }, {})).toMatchObject([
    { hasFooter: true },
    { startsGroup: false },
  ]);
});

test('gives each failed message its own footer', () => {
  const rows = buildRows({ status: 'failed' }, { status: 'failed' });

  expect(rows.map(row => row.hasFooter)).toEqual([true, true]);
});
