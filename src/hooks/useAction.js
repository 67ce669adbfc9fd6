import { useCallback } from 'react';
import { getErrorCode } from '../utils/AppError';
import useRuntime from './useRuntime';
import useToast from './useToast';

/**
 * @returns {(callback: () => Promise<unknown>) => Promise<boolean>} Calls
 *   `callback` synchronously and resolves to whether it succeeded. A failure is
 *   logged and shown as a toast.
 */
export default function useAction() {
  const { i18n, services } = useRuntime();
  const showToast = useToast();
  return useCallback(
    async callback => {
      try {
        await callback();
        return true;
      } catch (error) {
        services.logger.logWarning('action_failed', {
          errorCode: getErrorCode(error),
        });
        showToast(i18n.t('common.actionFailed'));
        return false;
      }
    },
    [i18n, services, showToast],
  );
}
