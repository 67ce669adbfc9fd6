import useIsBrowser from './useIsBrowser';

/** Returns true in a browser whose main input is not a touch screen. */
export default function useHasMouse() {
  return useIsBrowser() && !window.matchMedia('(pointer: coarse)').matches;
}
