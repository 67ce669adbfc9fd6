import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useRuntime from './useRuntime';

/** Submits one link code at a time. `error` describes the last failure to the user. */
export default function useLinkAttempt() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isLinking, setIsLinking] = useState(false);
  const [errorReason, setErrorReason] = useState(null);
  // A scanner reports several frames before `isLinking` has rendered.
  const isLinkingRef = useRef(false);

  async function submitCode(text) {
    if (isLinkingRef.current) {
      return;
    }
    isLinkingRef.current = true;
    setIsLinking(true);
    setErrorReason(null);
    try {
      const receiver = await runtime.loadReceiver();
      await receiver.linkWithCode(text);
      runtime.services.haptics.playSuccess();
    } catch (linkError) {
      setErrorReason(linkError.reason ?? 'unknown');
    }
    isLinkingRef.current = false;
    setIsLinking(false);
  }

  const translateField = field =>
    t([`linkErrors.${errorReason}.${field}`, `linkErrors.unknown.${field}`]);
  return {
    isLinking,
    error: errorReason && {
      title: translateField('title'),
      hint: translateField('hint'),
    },
    submitCode,
    setErrorReason,
  };
}
