import { isBlockedStatus } from '../utils/permissionSteps';
import useServices from './useServices';

/**
 * Returns a function that prompts for a permission, or opens `settingsPage`
 * when the system no longer prompts. It resolves to whether it is granted.
 */
export default function useGrantPermission() {
  const { permissions, systemSettings } = useServices();
  return async (permissionName, settingsPage = 'app') => {
    if (isBlockedStatus(await permissions.getStatus(permissionName))) {
      await systemSettings.openPage(settingsPage);
    } else {
      await permissions.requestPermission(permissionName);
    }
    return (await permissions.getStatus(permissionName)) === 'granted';
  };
}
