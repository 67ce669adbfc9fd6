import { useCallback } from 'react';
import useAction from './useAction';
import useRuntime from './useRuntime';
import useToast from './useToast';

/** Returns a function that copies its text and confirms it to the user. */
export default function useCopyText() {
  const { i18n, services } = useRuntime();
  const runAction = useAction();
  const showToast = useToast();
  return useCallback(
    text =>
      runAction(async () => {
        await services.clipboard.copyText(text);
        services.haptics.playSuccess();
        showToast(i18n.t('common.copied'));
      }),
    [i18n, services, runAction, showToast],
  );
}
