import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { isBatteryLow } from '../utils/phoneNotices';
import ListRow from './ListRow';
import TonalCard from './TonalCard';

const ICON_BY_BATTERY_STATE = {
  charging: 'battery-charging',
  notCharging: 'battery-70',
  lowBattery: 'battery-alert-variant-outline',
};

function getBatteryState(battery) {
  if (battery.isCharging) {
    return 'charging';
  }
  return isBatteryLow(battery) ? 'lowBattery' : 'notCharging';
}

function getSharingRowProps({ isPaused, issues }, t, colors) {
  if (isPaused) {
    return {
      icon: 'pause-circle-outline',
      color: colors.warning,
      title: t('simPhone.pausedTitle'),
      description: t('simPhone.pausedBody'),
    };
  }
  if (issues.includes('receive_sms_denied')) {
    return {
      icon: 'message-off-outline',
      color: colors.error,
      title: t('linkedDevices.stoppedTitle'),
    };
  }
  return {
    icon: 'message-processing-outline',
    title: t('simPhone.sharingTitle'),
    description: t('simPhone.sharingBody'),
  };
}

/** The sharing state and battery of `phone`, and "All set" if it has no problem. */
export default function PhoneStatusCard({ phone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { battery, isPaused, issues, reachability, sims } = phone;
  const batteryState = battery && getBatteryState(battery);
  const isHealthy =
    reachability !== 'offline' &&
    !isPaused &&
    issues.length === 0 &&
    sims.length > 0 &&
    !isBatteryLow(battery);
  return (
    <TonalCard>
      <ListRow {...getSharingRowProps(phone, t, colors)} />
      {battery && (
        <ListRow
          icon={ICON_BY_BATTERY_STATE[batteryState]}
          color={batteryState === 'lowBattery' ? colors.error : undefined}
          title={t('simPhone.batteryLevel', { percent: battery.percent })}
          description={t(`simPhone.${batteryState}`)}
        />
      )}
      {isHealthy && (
        <ListRow
          icon="check-circle-outline"
          title={t('simPhone.noIssuesTitle')}
          description={t('simPhone.noIssuesBody')}
        />
      )}
    </TonalCard>
  );
}
