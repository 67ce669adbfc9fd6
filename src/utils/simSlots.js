/** @returns {import('../types/ModelTypes').SimSlot | undefined} */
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
