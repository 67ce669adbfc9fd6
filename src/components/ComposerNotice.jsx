import { useTranslation } from 'react-i18next';
import useReachability from '../hooks/useReachability';
import useReceiverState from '../hooks/useReceiverState';
import { getSendNotice } from '../utils/phoneNotices';
import { MAX_SEGMENT_COUNT } from '../utils/segments';
import NoticeBanner from './NoticeBanner';

/** A banner for the most serious condition that blocks or delays sending, if any. */
export default function ComposerNotice({ errorCode, isTooLong, simChoice }) {
  const { t } = useTranslation();
  const isOffline = useReachability() === 'unknown';
  const notice = useReceiverState(({ phone }) =>
    getSendNotice({ phone, isOffline }),
  );
  const { sims, simSlot, isSimPresent, chooseSlot } = simChoice;

  if (isTooLong || errorCode) {
    const text = isTooLong
      ? t('composer.tooLong', { maxCount: MAX_SEGMENT_COUNT })
      : t([`composer.errors.${errorCode}`, 'common.actionFailed']);
    return (
      <NoticeBanner icon="alert-circle-outline" tone="error" text={text} />
    );
  }
  if (!isSimPresent && sims.length > 0) {
    const otherSlot = sims[0].slotIndex;
    return (
      <NoticeBanner
        icon="sim-off-outline"
        text={t('composer.simMissing', { slot: simSlot })}
        actionLabel={t('composer.useSim', { slot: otherSlot })}
        onAction={() => chooseSlot(otherSlot)}
      />
    );
  }
  return (
    notice && (
      <NoticeBanner
        icon="information-outline"
        text={t(`composer.notices.${notice}`)}
      />
    )
  );
}
