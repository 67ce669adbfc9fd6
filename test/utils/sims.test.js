import { getConversationSlot } from '../../src/utils/sims';

const REPLIES = [
  { direction: 'out', simSlot: 1 },
  { direction: 'out', simSlot: 2 },
];

test('prefers the SIM that last received from the sender', () => {
  expect(getConversationSlot({ lastInboundSlot: 1 }, REPLIES)).toBe(1);
});

test('uses the SIM of the last reply when nothing was received', () => {
  expect(getConversationSlot({ lastInboundSlot: null }, REPLIES)).toBe(2);
});
