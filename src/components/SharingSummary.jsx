import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import useRuntimeState from '../hooks/useRuntimeState';
import useSharerState from '../hooks/useSharerState';
import useTimeFormat from '../hooks/useTimeFormat';
import { getToneColors } from '../theme';
import AppIcon from './AppIcon';
import TonalCard from './TonalCard';

function useSummary() {
  const { t } = useTranslation();
  const { formatTimeAgo } = useTimeFormat();
  const devices = useSharerState(state => state.devices);
  const issues = useSharerState(state => state.issues);
  const isPaused = useSharerState(state => state.isPaused);
  const lastRelayedAt = useSharerState(state => state.lastRelayedAt);
  const isOffline = useRuntimeState(state => state.isOffline);
  const count = devices.filter(device => !device.isBroken).length;
  if (count === 0 || issues.includes('receive_sms_denied')) {
    return {
      icon: 'shield-off-outline',
      tone: 'error',
      title: t('linkedDevices.stoppedTitle'),
      body: t('linkedDevices.stoppedBody'),
    };
  }
  if (isPaused) {
    return {
      icon: 'pause-circle',
      tone: 'warning',
      title: t('linkedDevices.pausedTitle'),
      body: t('linkedDevices.pausedBody'),
    };
  }
  if (isOffline) {
    return {
      icon: 'wifi-off',
      tone: 'warning',
      title: t('linkedDevices.offlineTitle'),
      body: t('linkedDevices.offlineBody'),
    };
  }
  return {
    icon: 'shield-check',
    tone: 'primary',
    title: t('linkedDevices.sharing', { count }),
    body:
      lastRelayedAt === null
        ? t('linkedDevices.nothingRelayed')
        : t('linkedDevices.lastRelayed', {
            timeAgo: formatTimeAgo(lastRelayedAt),
          }),
  };
}

/** The sharer's status card: stopped, paused, offline or sharing. */
export default function SharingSummary() {
  const { icon, tone, title, body } = useSummary();
  const { background, foreground } = getToneColors(useTheme(), tone);
  return (
    <TonalCard
      accessible
      aria-live="polite"
      style={[styles.card, { backgroundColor: background }]}>
      <AppIcon name={icon} size={32} color={foreground} />
      <Text variant="headlineSmall" style={{ color: foreground }}>
        {title}
      </Text>
      <Text variant="bodyMedium" style={{ color: foreground }}>
        {body}
      </Text>
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 18 },
});
