import { useState } from 'react';
import { findSimInSlot } from '../utils/sims';
import useReceiverState from './useReceiverState';

/**
 * Decides which SIM a composer sends with. Once the user has typed, only the
 * user changes it, even if that SIM is removed.
 *
 * @param {number | null} preferredSlot Null prefers the first SIM.
 * @param {boolean} hasText
 */
export default function useSimChoice(preferredSlot, hasText) {
  const sims = useReceiverState(state => state.phone.sims);
  const defaultSlot = preferredSlot ?? sims[0]?.slotIndex ?? null;
  const [chosenSlot, chooseSlot] = useState(null);
  const [shownDefaultSlot, setShownDefaultSlot] = useState(defaultSlot);

  const canFollowDefault = !hasText || shownDefaultSlot === null;
  if (canFollowDefault && shownDefaultSlot !== defaultSlot) {
    setShownDefaultSlot(defaultSlot);
  }

  const simSlot = chosenSlot ?? shownDefaultSlot;
  const isSimPresent = findSimInSlot(sims, simSlot) !== undefined;
  return { sims, simSlot, isSimPresent, chooseSlot };
}
