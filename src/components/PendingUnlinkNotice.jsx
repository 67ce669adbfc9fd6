import { useTranslation } from 'react-i18next';
import useRuntimeState from '../hooks/useRuntimeState';
import NoticeBanner from './NoticeBanner';

/** Warns an offline sharer that an unlinked receiver still has its messages. */
export default function PendingUnlinkNotice() {
  const { t } = useTranslation();
  const isShown = useRuntimeState(
    state => state.isOffline && state.hasPendingUnlinks,
  );
  return (
    isShown && (
      <NoticeBanner
        icon="link-variant-off"
        text={t('linkedDevices.offlineUnlink')}
      />
    )
  );
}
