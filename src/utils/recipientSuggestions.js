import {
  isLetteredAddress,
  normalizeAddress,
  parseTypedNumber,
} from './address';
import { matchesRecipient } from './recipientMatching';

/**
 * The addressee of a new message. A `Conversation` has the same properties.
 *
 * @typedef {object} Recipient
 * @property {string} id The id that the conversation has or would have.
 * @property {string} address
 * @property {string | null} displayName
 */

export const MAX_SUGGESTION_COUNT = 30;

/** Returns true when `query` is part of the name or number of `conversation`. */
export function matchesConversation({ displayName, address }, query) {
  return matchesRecipient({ name: displayName, address }, query);
}

function createRecipient(address, displayName, regionCode) {
  return { id: normalizeAddress(address, regionCode), address, displayName };
}

/** Lazy, because normalising thousands of contacts would delay typing. */
function* generateMatches({ query, conversations, contacts, regionCode }) {
  for (const conversation of conversations) {
    const { address } = conversation;
    if (
      matchesConversation(conversation, query) &&
      address !== '' &&
      !isLetteredAddress(address)
    ) {
      yield conversation;
    }
  }
  for (const contact of contacts) {
    const number =
      matchesRecipient(contact, query) && parseTypedNumber(contact.address);
    if (number) {
      yield createRecipient(number, contact.name, regionCode);
    }
  }
}

/**
 * Lists matching conversations, then matching contacts, then `query` itself if
 * it is a number. Each number appears once.
 *
 * @param {object} options
 * @param {string} options.query
 * @param {import('../types/ModelTypes').Conversation[]} options.conversations
 * @param {import('../types/ModelTypes').Contact[]} options.contacts
 * @param {string | null} options.regionCode
 * @returns {Recipient[]}
 */
export function suggestRecipients(options) {
  const recipientsById = new Map();
  for (const recipient of generateMatches(options)) {
    if (!recipientsById.has(recipient.id)) {
      recipientsById.set(recipient.id, recipient);
    }
    if (recipientsById.size === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  const typedRecipient = parseRecipient(options.query, options.regionCode);
  if (typedRecipient && !recipientsById.has(typedRecipient.id)) {
    recipientsById.set(typedRecipient.id, typedRecipient);
  }
  return [...recipientsById.values()];
}

/** @returns {Recipient | null} Null unless `text` is a phone number. */
export function parseRecipient(text, regionCode) {
  const number = parseTypedNumber(text);
  return number === null ? null : createRecipient(number, null, regionCode);
}
