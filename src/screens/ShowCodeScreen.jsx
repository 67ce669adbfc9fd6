import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import LinkCodePanel from '../components/LinkCodePanel';
import LinkCodeProblem from '../components/LinkCodeProblem';
import LinkConfirmation from '../components/LinkConfirmation';
import LoadingState from '../components/LoadingState';
import NoticeBanner from '../components/NoticeBanner';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import useGoBack from '../hooks/useGoBack';
import useLinkingSession from '../hooks/useLinkingSession';
import useOpenSettings from '../hooks/useOpenSettings';
import useServices from '../hooks/useServices';
import useSharerState from '../hooks/useSharerState';
import useToast from '../hooks/useToast';
import { isolateText } from '../i18n/bidi';

export default function ShowCodeScreen() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const goBack = useGoBack();
  const showToast = useToast();
  const openSettings = useOpenSettings();
  const { linking, problemReason, createCode, reportMismatch } =
    useLinkingSession();
  const isAutomaticTimeOff = useSharerState(state =>
    state.issues.includes('automatic_time_off'),
  );
  const { step, deviceName } = linking;
  const header = <ScreenHeader title={t('showCode.title')} onBack={goBack} />;

  useEffect(() => {
    if (step === 'linked') {
      haptics.playSuccess();
      showToast(t('showCode.linked', { deviceName: isolateText(deviceName) }));
      goBack();
    }
  }, [step, deviceName, haptics, showToast, goBack, t]);

  function renderContent() {
    if (problemReason) {
      return (
        <LinkCodeProblem
          reason={problemReason}
          onAction={problemReason === 'link_limit' ? goBack : createCode}
        />
      );
    }
    if (step === 'showing_code') {
      return <LinkCodePanel linking={linking} onRefresh={createCode} />;
    }
    return step !== 'linked' && <LoadingState text={t('showCode.creating')} />;
  }

  if (step === 'confirming') {
    return (
      <LinkConfirmation
        header={header}
        linking={linking}
        onMismatch={reportMismatch}
      />
    );
  }
  return (
    <Screen isScrollable header={header}>
      {isAutomaticTimeOff && (
        <NoticeBanner
          icon="clock-alert-outline"
          text={t('showCode.automaticTimeOff')}
          actionLabel={t('settings.title')}
          onAction={() => openSettings('dateTime')}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
