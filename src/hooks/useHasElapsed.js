import { useEffect, useState } from 'react';
import useServices from './useServices';

/** Returns true from `delayMs` after the component has mounted. */
export default function useHasElapsed(delayMs) {
  const { clock } = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(
    () => clock.startTimer(() => setHasElapsed(true), delayMs),
    [clock, delayMs],
  );
  return hasElapsed;
}
