import { findSimInSlot } from '../utils/sims';
import useReceiverState from './useReceiverState';

/** Returns the country code of the SIM in `simSlot`, or else of the first SIM. */
export default function useRegionCode(simSlot) {
  return useReceiverState(
    ({ phone }) =>
      (findSimInSlot(phone.sims, simSlot) ?? phone.sims[0])?.regionCode ?? null,
  );
}
