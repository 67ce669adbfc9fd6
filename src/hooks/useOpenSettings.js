import useAction from './useAction';
import useServices from './useServices';

/** @returns {(page: import('../types/ServiceTypes').SettingsPage) => Promise<boolean>} */
export default function useOpenSettings() {
  const { systemSettings } = useServices();
  const runAction = useAction();
  return page => runAction(() => systemSettings.openPage(page));
}
