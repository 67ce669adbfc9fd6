import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppIcon from '../components/AppIcon';
import AppLockRow from '../components/AppLockRow';
import BatterySavingRow from '../components/BatterySavingRow';
import ContactSharingRow from '../components/ContactSharingRow';
import GeneralSettings from '../components/GeneralSettings';
import ListRow from '../components/ListRow';
import NoticeBanner from '../components/NoticeBanner';
import NotificationPermissionRow from '../components/NotificationPermissionRow';
import ReceiverDataSettings from '../components/ReceiverDataSettings';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SectionTitle from '../components/SectionTitle';
import SettingSwitchRow from '../components/SettingSwitchRow';
import TonalCard from '../components/TonalCard';
import useGoBack from '../hooks/useGoBack';
import useReceiver from '../hooks/useReceiver';
import useServices from '../hooks/useServices';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { platform, appVersion } = useServices().device;
  const goBack = useGoBack();
  const isReceiver = useReceiver() !== null;
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('settings.title')} onBack={goBack} />}
      contentStyle={styles.content}>
      <SectionTitle>{t('settings.sections.general')}</SectionTitle>
      <GeneralSettings />

      <SectionTitle>{t('settings.sections.notifications')}</SectionTitle>
      <TonalCard>
        {isReceiver && <NotificationPermissionRow />}
        {isReceiver && platform === 'android' && <BatterySavingRow />}
        <SettingSwitchRow
          settingName="isPreviewEnabled"
          icon="eye-outline"
          title={t('settings.preview.title')}
          description={t(
            isReceiver
              ? 'settings.preview.receiverDescription'
              : 'settings.preview.sharerDescription',
          )}
        />
      </TonalCard>
      {platform === 'ios' && (
        <NoticeBanner
          icon="information-outline"
          tone="info"
          text={t('settings.notifications.lateOnIphone')}
        />
      )}

      {platform !== 'web' && (
        <>
          <SectionTitle>{t('about.privacy')}</SectionTitle>
          <TonalCard>
            {isReceiver ? <AppLockRow /> : <ContactSharingRow />}
          </TonalCard>
        </>
      )}

      {isReceiver && (
        <>
          <SectionTitle>{t('settings.sections.data')}</SectionTitle>
          <ReceiverDataSettings />
        </>
      )}

      <TonalCard style={styles.about}>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          description={t('about.version', { version: appVersion })}
          trailing={<AppIcon name="chevron-right" />}
          onPress={() => navigation.navigate('About')}
        />
      </TonalCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: 10 },
  about: { marginTop: 10 },
});
