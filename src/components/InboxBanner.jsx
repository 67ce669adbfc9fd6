import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useCurrentTime from '../hooks/useCurrentTime';
import useNotificationPrompt from '../hooks/useNotificationPrompt';
import useOpenFromInbox from '../hooks/useOpenFromInbox';
import useReachability from '../hooks/useReachability';
import useReceiverState from '../hooks/useReceiverState';
import useTimeFormat from '../hooks/useTimeFormat';
import { getPhoneNotice } from '../utils/phoneNotices';
import NoticeBanner from './NoticeBanner';

const APPEARANCE_BY_NOTICE = {
  device_offline: { icon: 'wifi-off', tone: 'info' },
  phone_silent: { icon: 'cellphone-off', tone: 'error' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
  receive_sms_denied: { icon: 'message-alert-outline', tone: 'error' },
  phone_offline: { icon: 'cellphone-off', tone: 'warning' },
  send_sms_denied: { icon: 'message-alert-outline', tone: 'error' },
  phone_state_denied: { icon: 'sim-alert-outline', tone: 'error' },
  no_sim: { icon: 'sim-off-outline', tone: 'error' },
  low_battery: { icon: 'battery-alert-variant-outline', tone: 'warning' },
};

/** At most one banner: the most serious problem, or else the notification prompt. */
export default function InboxBanner({ canPrompt }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useTimeFormat();
  const openFromInbox = useOpenFromInbox();
  const prompt = useNotificationPrompt();
  const phone = useReceiverState(state => state.phone);
  const isOffline = useReachability() === 'unknown';
  const nowMs = useCurrentTime();
  const notice = getPhoneNotice({ phone, isOffline, nowMs });

  if (notice) {
    return (
      <NoticeBanner
        {...APPEARANCE_BY_NOTICE[notice]}
        text={t(`inbox.notices.${notice}`, {
          percent: phone.battery?.percent,
          timeAgo: formatTimeAgo(phone.lastSeenAt ?? nowMs),
        })}
        actionLabel={t('inbox.noticeAction')}
        onAction={isOffline ? undefined : () => openFromInbox('SimPhone')}
        style={styles.banner}
      />
    );
  }
  if (canPrompt && prompt.isOffered) {
    return (
      <NoticeBanner
        icon="bell-outline"
        tone="info"
        text={t('inbox.notificationPrompt.bannerText')}
        actionLabel={t('inbox.notificationPrompt.bannerAction')}
        onAction={prompt.requestPermission}
        onDismiss={prompt.dismissPrompt}
        style={styles.banner}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginBottom: 8 },
});
