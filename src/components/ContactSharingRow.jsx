import { useTranslation } from 'react-i18next';
import useGrantPermission from '../hooks/useGrantPermission';
import useSharer from '../hooks/useSharer';
import useToast from '../hooks/useToast';
import SettingSwitchRow from './SettingSwitchRow';

export default function ContactSharingRow() {
  const { t } = useTranslation();
  const sharer = useSharer();
  const showToast = useToast();
  const grantPermission = useGrantPermission();

  async function grantContacts() {
    if (await grantPermission('contacts')) {
      await sharer.refreshPhoneStatus();
      return true;
    }
    showToast(t('settings.contactSharing.denied'));
    return false;
  }

  return (
    <SettingSwitchRow
      settingName="isContactSharingEnabled"
      checkPrecondition={grantContacts}
      icon="account-multiple-outline"
      title={t('settings.contactSharing.title')}
      description={t('settings.contactSharing.description')}
    />
  );
}
