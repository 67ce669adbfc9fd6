import { useTranslation } from 'react-i18next';
import useServices from '../hooks/useServices';
import useToast from '../hooks/useToast';
import SettingSwitchRow from './SettingSwitchRow';

export default function AppLockRow() {
  const { t } = useTranslation();
  const { screenLock } = useServices();
  const showToast = useToast();

  async function verifyScreenLock() {
    if (await screenLock.isAvailable()) {
      return screenLock.authenticateUser(t('settings.appLock.prompt'));
    }
    showToast(t('settings.appLock.unavailable'));
    return false;
  }

  return (
    <SettingSwitchRow
      settingName="isAppLockEnabled"
      checkPrecondition={verifyScreenLock}
      icon="lock-outline"
      title={t('settings.appLock.title')}
      description={t('settings.appLock.description')}
    />
  );
}
