import { encodeText } from '../protocol/cipher';
import { normalizeAddress } from '../utils/address';
import { findSim, getRegionCode } from '../utils/sims';

/** Leaves room in an envelope for the other fields. Any 255 parts of printable text fit. */
const MAX_BODY_BYTE_COUNT = 90_000;

/** JSON spends six bytes on a control character. */
const MAX_BYTES_PER_CHARACTER = 6;

/** Shortens a body that the relay would refuse, which would block every later text. */
function fitBodyToEnvelope(body) {
  const isTooLarge =
    encodeText(JSON.stringify(body)).length > MAX_BODY_BYTE_COUNT;
  return isTooLarge
    ? `${body.slice(0, MAX_BODY_BYTE_COUNT / MAX_BYTES_PER_CHARACTER)}…`
    : body;
}

/**
 * Puts each received SMS in the outboxes of the links that it was captured for.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function createSmsForwarder(
  { database, scope },
  { contactIndex, links },
) {
  // Senders of the texts that left before the contact index was ready.
  let unnamedSenders = [];

  async function sendName(
    transaction,
    { conversationId, regionCode, isRecipient },
  ) {
    const displayName = contactIndex.findName(conversationId, regionCode);
    if (displayName !== null) {
      await links.sendToLinks(transaction, isRecipient, {
        type: 'status',
        payload: { kind: 'contact_name', conversationId, displayName },
      });
    }
  }

  const nameTask = scope.createTask('send_contact_names', () =>
    database.runTransaction(async transaction => {
      for (const sender of unnamedSenders) {
        await sendName(transaction, sender);
      }
      transaction.afterCommit(() => {
        unnamedSenders = [];
      });
    }),
  );
  scope.addCleanup(contactIndex.onLoaded(nameTask.requestRun));

  /** @param {import('../types/SmsTypes').ReceivedEvent} event */
  async function forwardSms(transaction, event, { sims, createdAt }) {
    const sim = findSim(sims, event.subscriptionId);
    const regionCode = getRegionCode(sims, event.subscriptionId);
    const conversationId = normalizeAddress(event.address, regionCode);
    const isRecipient = link => event.linkIds.includes(link.linkId);
    if (!contactIndex.isLoaded(regionCode)) {
      unnamedSenders.push({ conversationId, regionCode, isRecipient });
    }
    await links.sendToLinks(transaction, isRecipient, {
      type: 'sms_in',
      payload: {
        messageId: event.messageId,
        conversationId,
        address: event.address,
        displayName: contactIndex.findName(conversationId, regionCode),
        body: fitBodyToEnvelope(event.body),
        simSlot: sim?.slotIndex ?? null,
        subscriptionId: sim?.subscriptionId ?? null,
        createdAt,
      },
    });
  }

  return { forwardSms };
}
