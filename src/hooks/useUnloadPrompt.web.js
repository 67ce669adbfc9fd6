import { useEffect, useEffectEvent } from 'react';

/** Asks before the tab reloads or closes, if `hasUnsavedText` returns true. */
export default function useUnloadPrompt(hasUnsavedText) {
  const handleUnload = useEffectEvent(event => {
    if (hasUnsavedText()) {
      event.preventDefault();
    }
  });

  useEffect(() => {
    const listener = event => handleUnload(event);
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, []);
}
