import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import AppButton from '../components/AppButton';
import AppIcon from '../components/AppIcon';
import AppIconButton from '../components/AppIconButton';
import EmptyState from '../components/EmptyState';
import IconTile from '../components/IconTile';
import LinkedDeviceCard from '../components/LinkedDeviceCard';
import ListRow from '../components/ListRow';
import PendingUnlinkNotice from '../components/PendingUnlinkNotice';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SectionTitle from '../components/SectionTitle';
import SharerNotices from '../components/SharerNotices';
import SharingSummary from '../components/SharingSummary';
import SwitchRow from '../components/SwitchRow';
import TonalCard from '../components/TonalCard';
import useAction from '../hooks/useAction';
import useRuntime from '../hooks/useRuntime';
import useSharer from '../hooks/useSharer';
import useSharerState from '../hooks/useSharerState';
import { MAX_LINK_COUNT } from '../protocol/limits';

const SMS_ISSUES = ['receive_sms_denied', 'send_sms_denied'];

export default function LinkedDevicesScreen({ navigation }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const sharer = useSharer();
  const runAction = useAction();
  const devices = useSharerState(state => state.devices);
  const isPaused = useSharerState(state => state.isPaused);
  const isSmsDenied = useSharerState(state =>
    state.issues.some(issue => SMS_ISSUES.includes(issue)),
  );
  const linkDevice = () =>
    navigation.navigate(isSmsDenied ? 'Permissions' : 'ShowCode');

  function setPaused(shouldPause) {
    runtime.services.haptics.playSelection();
    runAction(() => sharer.setPaused(shouldPause));
  }

  const header = (
    <ScreenHeader
      title={t('linkedDevices.title')}
      isElevated={false}
      actions={
        <AppIconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <IconTile icon="sim" />
    </ScreenHeader>
  );

  if (devices.length === 0) {
    return (
      <Screen isScrollable header={header}>
        <PendingUnlinkNotice />
        <EmptyState
          icon="cellphone-link"
          title={t('linkedDevices.emptyTitle')}
          body={t('linkedDevices.emptyBody')}>
          <AppButton
            icon="plus"
            label={t('linkedDevices.linkFirst')}
            onPress={linkDevice}
          />
          <AppButton
            mode="text"
            label={t('linkedDevices.changeRole')}
            onPress={() => runAction(() => runtime.chooseRole(null))}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable
      header={header}
      contentStyle={styles.content}
      floatingAction={
        <FAB
          icon="plus"
          label={t('linkedDevices.linkAnother')}
          labelMaxFontSizeMultiplier={1.4}
          onPress={linkDevice}
        />
      }>
      <SharingSummary />
      <PendingUnlinkNotice />
      <SharerNotices />
      <TonalCard>
        <SwitchRow
          icon="pause-circle-outline"
          title={t('linkedDevices.pause')}
          description={t('linkedDevices.pauseDescription')}
          isOn={isPaused}
          onChange={setPaused}
        />
      </TonalCard>
      <SectionTitle>
        {t('linkedDevices.deviceCount', {
          deviceCount: devices.length,
          maxCount: MAX_LINK_COUNT,
        })}
      </SectionTitle>
      {devices.map(device => (
        <LinkedDeviceCard key={device.channelId} device={device} />
      ))}
      <SectionTitle>{t('keepReady.section')}</SectionTitle>
      <TonalCard>
        <ListRow
          icon="clipboard-check-outline"
          title={t('keepReady.title')}
          description={t('keepReady.summary')}
          trailing={<AppIcon name="chevron-right" />}
          onPress={() => navigation.navigate('KeepReady')}
        />
      </TonalCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: 96 },
});
