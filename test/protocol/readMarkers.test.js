import { MAX_READ_MARKER_COUNT } from '../../src/protocol/limits';
import { mergeReadMarkers } from '../../src/protocol/readMarkers';

test('keeps the marker of the newest message in a conversation', () => {
  const newerMessage = {
    conversationId: 'a',
    messageId: '2',
    createdAt: 20,
    readAt: 30,
  };
  const olderMessage = {
    conversationId: 'a',
    messageId: '1',
    createdAt: 10,
    readAt: 40,
  };

  expect(mergeReadMarkers([newerMessage, olderMessage])).toEqual([
    newerMessage,
  ]);
});

test('drops the conversation that was read longest ago at the limit', () => {
  const markers = Array.from(
    { length: MAX_READ_MARKER_COUNT + 1 },
    (_, index) => ({
      conversationId: String(index),
      messageId: String(index),
      createdAt: -index,
      readAt: index,
    }),
  );

  expect(mergeReadMarkers(markers)).toEqual(markers.slice(1));
});
