import { useTranslation } from 'react-i18next';
import useAction from '../hooks/useAction';
import useReceiver from '../hooks/useReceiver';
import useReceiverState from '../hooks/useReceiverState';
import useRuntimeState from '../hooks/useRuntimeState';
import NoticeBanner from './NoticeBanner';

/** Tells an unlinked receiver why its last link ended, and when it is offline. */
export default function LinkNotices() {
  const { t } = useTranslation();
  const receiver = useReceiver();
  const runAction = useAction();
  const endReason = useReceiverState(state => state.link.endReason);
  const isOffline = useRuntimeState(state => state.isOffline);
  return (
    <>
      {endReason && (
        <NoticeBanner
          icon="link-variant-off"
          tone="info"
          text={t(`linkEnded.${endReason}`)}
          onDismiss={() => runAction(() => receiver.dismissEndReason())}
        />
      )}
      {isOffline && (
        <NoticeBanner icon="wifi-off" text={t('linkPaste.offline')} />
      )}
    </>
  );
}
