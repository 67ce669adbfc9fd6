import { useTranslation } from 'react-i18next';
import useOpenSettings from '../hooks/useOpenSettings';
import useServices from '../hooks/useServices';
import NoticeBanner from './NoticeBanner';

/** @param {{ problem: 'denied' | 'unavailable' }} props */
export default function CameraNotice({ problem }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const openSettings = useOpenSettings();
  const isDenied = problem === 'denied';
  return (
    <NoticeBanner
      icon="camera-off-outline"
      text={t(
        isDenied ? 'linkScan.cameraDenied' : 'linkScan.cameraUnavailable',
      )}
      actionLabel={t('settings.title')}
      onAction={
        isDenied && systemSettings ? () => openSettings('app') : undefined
      }
    />
  );
}
