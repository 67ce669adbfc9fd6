import { MAX_READ_MARKER_COUNT } from './limits';

/**
 * States that a conversation has been read up to and including one message.
 *
 * @typedef {object} ReadMarker
 * @property {string} conversationId
 * @property {string} messageId
 * @property {number} createdAt That message's arrival time.
 * @property {number} readAt
 */

/**
 * Keeps the furthest marker of each conversation, for the conversations that
 * were read most recently.
 *
 * @param {ReadMarker[]} markers
 */
export function mergeReadMarkers(markers) {
  const markersByConversation = new Map();
  for (const marker of markers) {
    const previous = markersByConversation.get(marker.conversationId);
    if (!previous || marker.createdAt >= previous.createdAt) {
      markersByConversation.set(marker.conversationId, marker);
    }
  }
  return [...markersByConversation.values()]
    .sort((left, right) => left.readAt - right.readAt)
    .slice(-MAX_READ_MARKER_COUNT);
}
