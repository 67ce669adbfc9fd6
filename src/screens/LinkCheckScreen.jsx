import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppButton from '../components/AppButton';
import CheckNumberPanel from '../components/CheckNumberPanel';
import LinkNotices from '../components/LinkNotices';
import Screen from '../components/Screen';
import SecondaryText from '../components/SecondaryText';
import useAction from '../hooks/useAction';
import useHardwareBack from '../hooks/useHardwareBack';
import useReceiver from '../hooks/useReceiver';
import useReceiverState from '../hooks/useReceiverState';
import useServices from '../hooks/useServices';
import useToast from '../hooks/useToast';

/** The receiver's check number, shown until the sharer confirms or refuses it. */
export default function LinkCheckScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices();
  const receiver = useReceiver();
  const runAction = useAction();
  const showToast = useToast();
  const checkNumber = useReceiverState(state => state.link.checkNumber);
  const cancelLink = () => runAction(() => receiver.unlinkDevice());
  useHardwareBack(cancelLink);

  async function reportMismatch() {
    if (await cancelLink()) {
      showToast(t('checkNumber.mismatchNotice'));
    }
  }

  return (
    <Screen isScrollable>
      <LinkNotices />
      <CheckNumberPanel
        checkNumber={checkNumber}
        platform={device.platform}
        title={t('checkNumber.compare')}
        body={t('checkNumber.instructions')}>
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <SecondaryText style={styles.progressText}>
            {t('checkNumber.waiting')}
          </SecondaryText>
        </View>
        <View style={styles.actions}>
          <AppButton
            mode="text"
            label={t('checkNumber.differ')}
            onPress={reportMismatch}
          />
          <AppButton
            mode="text"
            label={t('common.cancel')}
            onPress={cancelLink}
          />
        </View>
      </CheckNumberPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  progressText: { flexShrink: 1 },
  actions: { alignItems: 'center', marginTop: 8 },
});
