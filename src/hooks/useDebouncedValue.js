import { useEffect, useState } from 'react';
import useServices from './useServices';

/** Returns `value` once it has been unchanged for `delayMs`. */
export default function useDebouncedValue(value, delayMs) {
  const { clock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(
    () => clock.startTimer(() => setDebouncedValue(value), delayMs),
    [clock, value, delayMs],
  );
  return debouncedValue;
}
