import { useCallback, useEffect, useRef } from 'react';
import useAction from './useAction';
import useReceiver from './useReceiver';
import useServices from './useServices';

const DEBOUNCE_MS = 400;

/**
 * Returns a function that stores a draft once typing pauses. A pending draft is
 * stored at once when the component unmounts or the app is hidden.
 */
export default function useDraftSaver(conversationId) {
  const { messages } = useReceiver();
  const { clock, visibility } = useServices();
  const runAction = useAction();
  const pendingRef = useRef(null);

  const flushDraft = useCallback(() => {
    if (pendingRef.current === null) {
      return;
    }
    const { draft, cancelTimer } = pendingRef.current;
    pendingRef.current = null;
    cancelTimer();
    runAction(() => messages.updateConversation(conversationId, { draft }));
  }, [conversationId, messages, runAction]);

  useEffect(() => {
    const unsubscribe = visibility.onChange(flushDraft);
    return () => {
      unsubscribe();
      flushDraft();
    };
  }, [visibility, flushDraft]);

  return useCallback(
    body => {
      pendingRef.current?.cancelTimer();
      pendingRef.current = {
        draft: body.trim() === '' ? '' : body,
        cancelTimer: clock.startTimer(flushDraft, DEBOUNCE_MS),
      };
    },
    [clock, flushDraft],
  );
}
