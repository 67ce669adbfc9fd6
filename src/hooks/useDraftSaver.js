import { useCallback, useEffect, useRef } from 'react';
import useAction from './useAction';
import useReceiver from './useReceiver';
import useServices from './useServices';
import useUnloadPrompt from './useUnloadPrompt';

const DEBOUNCE_MS = 400;

/**
 * `scheduleDraft` stores a draft once typing pauses. `flushDraft` stores it at
 * once, as do unmounting and hiding the app.
 */
export default function useDraftSaver({ id, draft: initialDraft }) {
  const { messages } = useReceiver();
  const { clock, visibility } = useServices();
  const runAction = useAction();
  const typedDraftRef = useRef(initialDraft);
  const flushedDraftRef = useRef(initialDraft);
  const cancelTimerRef = useRef(null);

  const flushDraft = useCallback(async () => {
    cancelTimerRef.current?.();
    const draft = typedDraftRef.current;
    if (draft === flushedDraftRef.current) {
      return;
    }
    flushedDraftRef.current = draft;
    const isStored = await runAction(() =>
      messages.updateConversation(id, { draft }),
    );
    if (!isStored) {
      flushedDraftRef.current = null;
    }
  }, [id, messages, runAction]);

  useEffect(() => {
    const unsubscribe = visibility.onChange(flushDraft);
    return () => {
      unsubscribe();
      flushDraft();
    };
  }, [visibility, flushDraft]);

  // An unloading page has no time to finish a write.
  useUnloadPrompt(
    () =>
      typedDraftRef.current !== '' &&
      typedDraftRef.current !== flushedDraftRef.current,
  );

  const scheduleDraft = useCallback(
    body => {
      typedDraftRef.current = body.trim() === '' ? '' : body;
      cancelTimerRef.current?.();
      cancelTimerRef.current = clock.startTimer(flushDraft, DEBOUNCE_MS);
    },
    [clock, flushDraft],
  );

  return { scheduleDraft, flushDraft };
}
