import { findSim } from '../utils/sims';
import useReceiverState from './useReceiverState';

/** Returns the country code of the SIM in `simSlot`, or else of the first SIM. */
export default function useRegionCode(simSlot) {
  return useReceiverState(
    ({ phone }) =>
      (findSim(phone.sims, simSlot) ?? phone.sims[0])?.regionCode ?? null,
  );
}
