import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import useDebouncedValue from '../hooks/useDebouncedValue';
import useOpenFromInbox from '../hooks/useOpenFromInbox';
import useReachability from '../hooks/useReachability';
import useReceiverState from '../hooks/useReceiverState';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { joinDetails } from '../utils/joinDetails';
import AppIconButton from './AppIconButton';
import DirectionalText from './DirectionalText';
import IconTile from './IconTile';
import ReachabilityLine from './ReachabilityLine';
import ScreenHeader from './ScreenHeader';

/** A shorter sync shows no progress, which would only flash. */
const SYNC_PROGRESS_DELAY_MS = 200;

function InboxHeader() {
  const { t } = useTranslation();
  const openFromInbox = useOpenFromInbox();
  const reachability = useReachability();
  const phone = useReceiverState(state => state.phone);
  const isSyncing = phone.isSyncing && reachability !== 'unknown';
  const isSyncShown =
    useDebouncedValue(isSyncing, SYNC_PROGRESS_DELAY_MS) && isSyncing;
  const name = phone.name ?? t('simPhone.defaultName');
  const batteryLevel =
    reachability === 'online' &&
    phone.battery &&
    t('simPhone.batteryLevel', { percent: phone.battery.percent });
  const phoneStatus = joinDetails([
    t(`simPhone.reachability.${reachability}`),
    phone.isPaused ? t('simPhone.paused') : batteryLevel,
  ]);
  const status = isSyncShown ? t('inbox.syncing') : phoneStatus;

  const actions = (
    <>
      <AppIconButton
        icon="magnify"
        label={t('search.title')}
        onPress={() => openFromInbox('Search')}
      />
      <AppIconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => openFromInbox('Settings')}
      />
    </>
  );

  return (
    <ScreenHeader isElevated={false} actions={actions}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t('simPhone.openStatus', { name, status })}
        onPress={() => openFromInbox('SimPhone')}
        style={styles.button}>
        <View style={styles.content}>
          <IconTile
            icon={phone.isPaused ? 'pause' : 'cellphone'}
            tone={phone.isPaused ? 'warning' : 'primary'}
          />
          <View style={styles.lines}>
            <DirectionalText
              variant="titleLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              text={name}
            />
            <ReachabilityLine
              reachability={reachability}
              isBusy={isSyncShown}
              variant="bodySmall"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}>
              {status}
            </ReachabilityLine>
          </View>
        </View>
      </TouchableRipple>
    </ScreenHeader>
  );
}

export default memo(InboxHeader);

const styles = StyleSheet.create({
  button: { flex: 1, marginStart: -4, borderRadius: RADIUS.fab },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 4,
  },
  lines: { flex: 1 },
});
