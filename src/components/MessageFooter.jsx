import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useReceiverState from '../hooks/useReceiverState';
import useTimeFormat from '../hooks/useTimeFormat';
import { joinDetails } from '../utils/joinDetails';
import AppIcon from './AppIcon';
import SecondaryText from './SecondaryText';

const ICON_BY_STATUS = {
  queued: 'clock-outline',
  sent: 'check',
  delivered: 'check-all',
};

/** The time, the SIM and the tick under a bubble that has not failed. */
export default function MessageFooter({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClockTime } = useTimeFormat();
  const { direction, simSlot, status } = message;
  const hasOtherSim = useReceiverState(({ phone }) =>
    phone.sims.some(sim => sim.slotIndex !== simSlot),
  );
  return (
    <View style={[styles.footer, direction === 'out' && styles.outbound]}>
      <SecondaryText variant="bodySmall" style={styles.text}>
        {joinDetails([
          formatClockTime(message.createdAt),
          hasOtherSim && simSlot && t('simPhone.simName', { slot: simSlot }),
        ])}
      </SecondaryText>
      {direction === 'out' && (
        <AppIcon
          name={ICON_BY_STATUS[status]}
          label={t(`message.status.${status}`)}
          size={16}
          color={
            status === 'delivered' ? colors.primary : colors.onSurfaceVariant
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 6,
    paddingTop: 4,
  },
  outbound: { justifyContent: 'flex-end' },
  text: { flexShrink: 1 },
});
