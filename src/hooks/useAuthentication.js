import { useCallback } from 'react';
import useServices from './useServices';

/**
 * @returns {(promptMessage: string) => Promise<boolean>} Asks for the device's
 *   screen lock. Resolves to true without a prompt when the device has none.
 */
export default function useAuthentication() {
  const { screenLock } = useServices();
  return useCallback(
    async promptMessage =>
      (await screenLock.isAvailable())
        ? screenLock.authenticateUser(promptMessage)
        : true,
    [screenLock],
  );
}
