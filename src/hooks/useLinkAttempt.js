import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useRuntime from './useRuntime';
import useServices from './useServices';

/** Submits one link code at a time. `error` describes the last failure to the user. */
export default function useLinkAttempt() {
  const { t } = useTranslation();
  const { haptics } = useServices();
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
      haptics.playSuccess();
    } catch (linkError) {
      setErrorReason(linkError.reason ?? 'unknown');
    }
    isLinkingRef.current = false;
    setIsLinking(false);
  }

  const translate = part =>
    t([`linkErrors.${errorReason}.${part}`, `linkErrors.unknown.${part}`]);
  return {
    isLinking,
    error: errorReason && {
      title: translate('title'),
      hint: translate('hint'),
    },
    submitCode,
    setErrorReason,
  };
}
