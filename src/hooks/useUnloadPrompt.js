import { useEffect } from 'react';
import useIsBrowser from './useIsBrowser';

function preventUnload(event) {
  event.preventDefault();
}

/** Makes a browser ask before reloading or closing the tab while `isEnabled`. */
export default function useUnloadPrompt(isEnabled) {
  const isBrowser = useIsBrowser();
  useEffect(() => {
    if (!isBrowser || !isEnabled) {
      return undefined;
    }
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isBrowser, isEnabled]);
}
