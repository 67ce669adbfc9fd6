import { useCallback, useEffect, useRef, useState } from 'react';
import useAction from './useAction';
import useAuthentication from './useAuthentication';
import useRuntime from './useRuntime';
import useRuntimeState from './useRuntimeState';

/** Locks on start and in the background, and prompts once on each return. */
export default function useAppLock() {
  const { i18n, services } = useRuntime();
  const { screenLock, visibility } = services;
  const runAction = useAction();
  const authenticateUser = useAuthentication();
  const isEnabled = useRuntimeState(
    ({ settings }) => settings.role === 'receiver' && settings.isAppLockEnabled,
  );
  const [isLocked, setIsLocked] = useState(isEnabled);
  const isPromptDueRef = useRef(isEnabled);
  const isPromptOpenRef = useRef(false);

  const unlockApp = useCallback(async () => {
    if (isPromptOpenRef.current) {
      return;
    }
    isPromptDueRef.current = false;
    isPromptOpenRef.current = true;
    await runAction(async () => {
      setIsLocked(!(await authenticateUser(i18n.t('appLock.prompt'))));
    });
    isPromptOpenRef.current = false;
  }, [i18n, authenticateUser, runAction]);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    function promptIfDue() {
      if (isPromptDueRef.current && visibility.isVisible()) {
        unlockApp();
      }
    }
    promptIfDue();
    return visibility.onChange(isVisible => {
      // Android's PIN prompt is another activity, so it also hides the app.
      if (!isVisible && !isPromptOpenRef.current) {
        isPromptDueRef.current = true;
        setIsLocked(true);
      }
      promptIfDue();
    });
  }, [isEnabled, visibility, unlockApp]);

  useEffect(() => {
    runAction(() => screenLock?.setAppSwitcherHidden(isEnabled));
  }, [isEnabled, screenLock, runAction]);

  return { isLocked, unlockApp };
}
