import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import useAction from '../hooks/useAction';
import useCurrentTime from '../hooks/useCurrentTime';
import useSharer from '../hooks/useSharer';
import useTimeFormat from '../hooks/useTimeFormat';
import useToast from '../hooks/useToast';
import { isolateText } from '../i18n/bidi';
import { MINUTE_MS } from '../utils/durations';
import AppButton from './AppButton';
import ConfirmDialog from './ConfirmDialog';
import ListRow from './ListRow';
import PlatformTile from './PlatformTile';
import ReachabilityLine from './ReachabilityLine';
import SecondaryText from './SecondaryText';
import TonalCard from './TonalCard';

/** A visible receiver writes its presence every five minutes. */
const ACTIVE_TIMEOUT_MS = 6 * MINUTE_MS;

/** Below this width, at a font scale of 1, the button moves under the text. */
const MIN_SINGLE_ROW_WIDTH = 350;

/** @param {{ device: import('../types/SharerTypes').LinkedDevice }} props */
export default function LinkedDeviceCard({ device }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTimeAgo } = useTimeFormat();
  const sharer = useSharer();
  const runAction = useAction();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isActive = useCurrentTime() - device.lastSeenAt < ACTIVE_TIMEOUT_MS;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const deviceName = isolateText(device.name);

  async function unlinkDevice() {
    await sharer.unlinkDevice(device.channelId);
    showToast(t('linkedDevices.unlinked', { deviceName }));
  }

  function renderStatus() {
    if (device.isBroken) {
      return (
        <SecondaryText style={{ color: colors.error }}>
          {t('linkedDevices.broken')}
        </SecondaryText>
      );
    }
    if (!isActive) {
      return (
        <SecondaryText>
          {t('linkedDevices.lastSeen', {
            timeAgo: formatTimeAgo(device.lastSeenAt),
          })}
        </SecondaryText>
      );
    }
    return (
      <ReachabilityLine reachability="online">
        {t('linkedDevices.activeNow')}
      </ReachabilityLine>
    );
  }

  const unlinkButton = (
    <AppButton
      mode="text"
      label={t('linkedDevices.unlink')}
      accessibilityLabel={t('linkedDevices.unlinkDevice', {
        deviceName: device.name,
      })}
      onPress={() => setIsConfirming(true)}
      style={isNarrow ? styles.stackedAction : styles.trailingAction}
    />
  );

  return (
    <TonalCard>
      <ListRow
        leading={<PlatformTile platform={device.platform} size={46} />}
        title={deviceName}
        trailing={!isNarrow && unlinkButton}>
        {renderStatus()}
        <SecondaryText>
          {t('linkedDevices.details', {
            platform: t(`platforms.${device.platform}`),
            date: formatDate(device.linkedAt),
          })}
        </SecondaryText>
      </ListRow>
      {isNarrow && unlinkButton}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('linkedDevices.unlinkTitle', { deviceName })}
        body={t(
          device.isBroken
            ? 'linkedDevices.unlinkBrokenBody'
            : 'linkedDevices.unlinkBody',
        )}
        confirmLabel={t('linkedDevices.unlink')}
        onConfirm={() => runAction(unlinkDevice)}
        onClose={() => setIsConfirming(false)}
      />
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  stackedAction: { alignSelf: 'flex-end', marginTop: -12, marginEnd: 8 },
  trailingAction: { maxWidth: '40%', marginHorizontal: -8 },
});
