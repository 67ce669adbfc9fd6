import { useEffect, useState } from 'react';
import { SECOND_MS } from '../utils/durations';
import useServices from './useServices';

/** Returns the whole seconds left until `deadlineMonotonicMs`, rounded up. */
export default function useCountdown(deadlineMonotonicMs) {
  const { clock } = useServices();
  const [monotonicMs, setMonotonicMs] = useState(() => clock.getMonotonicMs());

  useEffect(() => {
    let cancelTimer;
    function scheduleTick() {
      const remainingMs = deadlineMonotonicMs - clock.getMonotonicMs();
      if (remainingMs > 0) {
        // The result changes when `remainingMs` reaches a whole second.
        const delayMs = Math.ceil(remainingMs % SECOND_MS) || SECOND_MS;
        cancelTimer = clock.startTimer(() => {
          setMonotonicMs(clock.getMonotonicMs());
          scheduleTick();
        }, delayMs);
      }
    }
    scheduleTick();
    return () => cancelTimer?.();
  }, [clock, deadlineMonotonicMs]);

  return Math.max(
    0,
    Math.ceil((deadlineMonotonicMs - monotonicMs) / SECOND_MS),
  );
}
