import { splitIntoChunks } from '../../../src/utils/chunks';
import { createMessage, createRange } from './storeHarness';

export const SMALL_INBOX = {
  messageCount: 1000,
  conversationCount: 50,
  longestCount: 20,
};
export const LARGE_INBOX = {
  messageCount: 30_000,
  conversationCount: 1000,
  longestCount: 10_000,
};

export const getSampleAddress = index => `+9230${10_000_000 + index}`;

export function createSampleMessage(seq, conversationIndex, fields) {
  return createMessage(100_000 + seq, {
    conversationId: getSampleAddress(conversationIndex),
    body: `Your parcel ${100_000 + seq} is out for delivery and will arrive between 2 and 4 pm.`,
    ...fields,
  });
}

/** Stores read messages. Conversation 0 gets `longestCount` of them. */
export async function fillInbox(harness, size) {
  const { messageCount, conversationCount, longestCount } = size;
  const otherCount = (messageCount - longestCount) / (conversationCount - 1);
  const messages = createRange(messageCount).map(seq => {
    const index = Math.max(
      1 + Math.floor((seq - longestCount) / otherCount),
      0,
    );
    return createSampleMessage(seq, index, { read: true });
  });
  for (const batch of splitIntoChunks(messages, 100)) {
    await harness.addMessages(batch);
  }
}
