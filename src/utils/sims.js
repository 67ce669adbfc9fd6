/** @typedef {import('../types/ModelTypes').SimSlot} SimSlot */

/**
 * Returns the SIM with `subscriptionId`. When Android gave no id, a phone's
 * only SIM is the answer.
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

/** Returns the country of that SIM, or of the first SIM when it is unknown. */
export function getRegionCode(sims, subscriptionId) {
  return (findSim(sims, subscriptionId) ?? sims[0])?.regionCode ?? null;
}
