import { useEffect, useState } from 'react';
import useServices from '../hooks/useServices';
import LoadingState from './LoadingState';

/** Most lists load sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

/** Stands for a list that is loading. */
export default function ListSpinner() {
  const { clock } = useServices();
  const [isShown, setIsShown] = useState(false);
  useEffect(
    () => clock.startTimer(() => setIsShown(true), SPINNER_DELAY_MS),
    [clock],
  );
  return isShown && <LoadingState />;
}
