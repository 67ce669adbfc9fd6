import { useSyncExternalStore } from 'react';
import useServices from './useServices';

/** Returns true while the app or the browser tab is in the foreground. */
export default function useIsVisible() {
  const { visibility } = useServices();
  return useSyncExternalStore(visibility.onChange, visibility.isVisible);
}
