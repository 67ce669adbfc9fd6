import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useReachability from '../hooks/useReachability';
import useTimeFormat from '../hooks/useTimeFormat';
import DirectionalText from './DirectionalText';
import IconTile from './IconTile';
import ReachabilityLine from './ReachabilityLine';
import SecondaryText from './SecondaryText';

/** The SIM phone's name, whether it is online and when it was last seen. */
export default function PhoneSummary({ phone }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useTimeFormat();
  const reachability = useReachability();
  const isPhoneOffline = reachability === 'offline';
  return (
    <View style={styles.summary}>
      <IconTile
        icon={isPhoneOffline ? 'cellphone-off' : 'cellphone'}
        tone={isPhoneOffline ? 'error' : 'primary'}
        size={80}
      />
      <DirectionalText
        variant="headlineSmall"
        text={phone.name ?? t('simPhone.defaultName')}
        style={styles.name}
      />
      <ReachabilityLine reachability={reachability}>
        {t(`simPhone.reachability.${reachability}`)}
      </ReachabilityLine>
      {phone.lastSeenAt !== null && (
        <SecondaryText variant="bodySmall" style={styles.lastSeen}>
          {t('simPhone.lastSeen', { timeAgo: formatTimeAgo(phone.lastSeenAt) })}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 4, paddingVertical: 8 },
  name: { marginTop: 8, textAlign: 'center' },
  lastSeen: { textAlign: 'center' },
});
