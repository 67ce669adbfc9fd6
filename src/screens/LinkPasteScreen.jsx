import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BrandMark from '../components/BrandMark';
import CameraNotice from '../components/CameraNotice';
import InstallSteps from '../components/InstallSteps';
import LinkCodeForm from '../components/LinkCodeForm';
import LinkIntroduction from '../components/LinkIntroduction';
import LinkNotices from '../components/LinkNotices';
import NumberedSteps from '../components/NumberedSteps';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import WelcomeLinks from '../components/WelcomeLinks';
import useIsWide from '../hooks/useIsWide';
import useServices from '../hooks/useServices';
import useSetupBack from '../hooks/useSetupBack';

const TWO_COLUMN_WIDTH = 920;

export default function LinkPasteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const isWide = useIsWide();
  const goBack = useSetupBack();
  const [isInstallSkipped, setIsInstallSkipped] = useState(false);
  const isBrowser = device.platform === 'web';
  const cameraProblem = route.params?.cameraProblem;
  const steps = [
    t('linkPaste.openStep'),
    t('linkPaste.chooseStep'),
    t('linkPaste.enterStep'),
  ];

  function openScanner() {
    navigation.setParams({ cameraProblem: undefined });
    navigation.navigate('LinkScan', undefined, { pop: true });
  }

  if (device.isInstallRequired && !isInstallSkipped) {
    return <InstallSteps onSkip={() => setIsInstallSkipped(true)} />;
  }
  return (
    <Screen
      isScrollable
      maxWidth={isWide ? TWO_COLUMN_WIDTH : undefined}
      header={
        !isBrowser && (
          <ScreenHeader title={t('linkPaste.title')} onBack={goBack} />
        )
      }>
      {isBrowser && isWide && <BrandMark />}
      <View
        style={[
          styles.columns,
          isBrowser && styles.centered,
          isWide && styles.wideColumns,
        ]}>
        <View style={isWide && styles.wideColumn}>
          {isBrowser ? (
            <LinkIntroduction title={t('linkPaste.heading')} steps={steps} />
          ) : (
            <NumberedSteps steps={steps} />
          )}
        </View>
        <View style={[styles.form, isWide && styles.wideColumn]}>
          <LinkNotices />
          {cameraProblem && <CameraNotice problem={cameraProblem} />}
          <LinkCodeForm
            submitLabel={t(
              isBrowser ? 'linkPaste.submitBrowser' : 'linkPaste.submitPhone',
            )}
            onScanPress={openScanner}
          />
        </View>
      </View>
      {isBrowser && <WelcomeLinks />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, gap: 24, paddingTop: 8 },
  centered: { justifyContent: 'center' },
  wideColumns: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 56,
    paddingHorizontal: 16,
  },
  wideColumn: { flex: 1 },
  form: { gap: 12 },
});
