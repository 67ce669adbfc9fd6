import { useCallback, useEffect, useRef, useState } from 'react';
import useAction from './useAction';
import useAuthentication from './useAuthentication';
import useRuntime from './useRuntime';
import useSharer from './useSharer';
import useSharerState from './useSharerState';

const IDLE_STATE = { step: 'idle' };

function getProblemReason(linking) {
  if (linking.step === 'failed') {
    return linking.errorReason;
  }
  return linking.step === 'code_expired' ? linking.step : null;
}

/**
 * Runs the sharer's side of linking while the caller is mounted: asks for the
 * screen lock, creates a code, and withdraws an unconfirmed one on unmount.
 */
export default function useLinkingSession() {
  const { i18n } = useRuntime();
  const sharer = useSharer();
  const runAction = useAction();
  const authenticateUser = useAuthentication();
  const [hasStarted, setHasStarted] = useState(false);
  // The sharer outlives the screen, and may hold an earlier session's state.
  const linking = useSharerState(state =>
    hasStarted ? state.linking : IDLE_STATE,
  );
  const [localReason, setLocalReason] = useState(null);
  const isAuthenticatedRef = useRef(false);
  const isMountedRef = useRef(false);

  const createCode = useCallback(async () => {
    try {
      isAuthenticatedRef.current ||= await authenticateUser(
        i18n.t('showCode.unlockPrompt'),
      );
    } finally {
      setLocalReason(isAuthenticatedRef.current ? null : 'locked');
    }
    if (isAuthenticatedRef.current && isMountedRef.current) {
      await sharer.createLinkCode();
      setHasStarted(true);
    }
  }, [i18n, sharer, authenticateUser]);

  useEffect(() => {
    isMountedRef.current = true;
    runAction(createCode);
    return () => {
      isMountedRef.current = false;
      runAction(() => sharer.cancelLinking());
    };
  }, [sharer, createCode, runAction]);

  async function reportMismatch() {
    await sharer.cancelLinking();
    setLocalReason('mismatch');
  }

  return {
    linking,
    problemReason: localReason ?? getProblemReason(linking),
    createCode: () => runAction(createCode),
    reportMismatch: () => runAction(reportMismatch),
  };
}
