import { useTranslation } from 'react-i18next';
import useOpenSettings from '../hooks/useOpenSettings';
import useServices from '../hooks/useServices';
import NoticeBanner from './NoticeBanner';

/**
 * Explains why scanning fell back to pasting.
 *
 * @param {{ problem: 'denied' | 'unavailable' | 'load_failed' }} props
 *   `load_failed` means that a browser could not download the QR decoder.
 */
export default function CameraNotice({ problem }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const openSettings = useOpenSettings();
  if (problem === 'load_failed') {
    return (
      <NoticeBanner
        icon="cloud-off-outline"
        title={t('linkErrors.load_failed.title')}
        text={t('linkErrors.load_failed.hint')}
      />
    );
  }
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
