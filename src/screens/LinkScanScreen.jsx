import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '../components/AppButton';
import LinkNotices from '../components/LinkNotices';
import NoticeBanner from '../components/NoticeBanner';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SecondaryText from '../components/SecondaryText';
import Viewfinder from '../components/Viewfinder';
import useCamera from '../hooks/useCamera';
import useLinkAttempt from '../hooks/useLinkAttempt';
import useServices from '../hooks/useServices';
import useSetupBack from '../hooks/useSetupBack';

export default function LinkScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const goBack = useSetupBack();
  const isFocused = useIsFocused();
  const { isLinking, error, submitCode, setErrorReason } = useLinkAttempt();
  const lastTextRef = useRef(null);
  const fallBackToPaste = cameraProblem =>
    navigation.popTo('LinkPaste', { cameraProblem });
  const isCameraGranted = useCamera(fallBackToPaste);

  // The scanner reports a rejected code again with every frame.
  function handleScan(text) {
    if (!isLinking && text !== lastTextRef.current) {
      lastTextRef.current = text;
      submitCode(text);
    }
  }

  function resumeScanning() {
    lastTextRef.current = null;
    setErrorReason(null);
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('linkScan.title')} onBack={goBack} />}
      footer={
        <AppButton
          mode="tonal"
          icon="keyboard-outline"
          label={t('linkScan.paste')}
          onPress={() =>
            navigation.navigate('LinkPaste', undefined, { pop: true })
          }
        />
      }>
      {error ? (
        <NoticeBanner
          icon="alert-circle-outline"
          tone="error"
          title={error.title}
          text={error.hint}
          actionLabel={t('common.tryAgain')}
          onAction={resumeScanning}
        />
      ) : (
        <LinkNotices />
      )}
      <Viewfinder isLinking={isLinking}>
        {isCameraGranted && isFocused && (
          <QrScanner
            onScan={handleScan}
            onError={() => fallBackToPaste('unavailable')}
            onLoadError={() => fallBackToPaste('load_failed')}
          />
        )}
      </Viewfinder>
      <SecondaryText variant="bodyLarge" style={styles.instructions}>
        {t('linkScan.instructions')}
      </SecondaryText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { paddingHorizontal: 16, paddingTop: 8, textAlign: 'center' },
});
