import useHasElapsed from '../hooks/useHasElapsed';
import LoadingState from './LoadingState';

/** Most lists load sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

export default function ListSpinner() {
  return useHasElapsed(SPINNER_DELAY_MS) && <LoadingState />;
}
