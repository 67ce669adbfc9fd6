/** @typedef {import('../types/ModelTypes').SimSlot} SimSlot */

/**
 * Returns the SIM with `subscriptionId`. A null `subscriptionId` selects the
 * only SIM of a single-SIM phone.
 *
 * @param {SimSlot[]} sims
 * @param {number | null} subscriptionId
 */
export function findSim(sims, subscriptionId) {
  if (subscriptionId === null && sims.length === 1) {
    return sims[0];
  }
  return sims.find(sim => sim.subscriptionId === subscriptionId);
}

/** Returns the region of the SIM with `subscriptionId`, or else of the first SIM. */
export function getRegionCode(sims, subscriptionId) {
  return (findSim(sims, subscriptionId) ?? sims[0])?.regionCode ?? null;
}

/** @returns {SimSlot | undefined} */
export function findSimInSlot(sims, simSlot) {
  return sims.find(sim => sim.slotIndex === simSlot);
}

/**
 * Returns the slot whose number the other party knows: the one that last
 * received from them, or else the one that last wrote to them, or else null.
 */
export function getConversationSlot(conversation, messages) {
  return (
    conversation.lastInboundSlot ??
    messages.findLast(message => message.direction === 'out')?.simSlot ??
    null
  );
}
