import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useRuntime from '../hooks/useRuntime';
import useRuntimeState from '../hooks/useRuntimeState';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH } from '../theme';
import NoticeBanner from './NoticeBanner';

/** Reports a failed write or an unreadable record over whichever screen is open. */
export default function StorageProblemNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const runtime = useRuntime();
  const storageProblem = useRuntimeState(state => state.storageProblem);
  if (!storageProblem) {
    return null;
  }
  return (
    <View style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}>
      <NoticeBanner
        icon="database-alert-outline"
        tone="error"
        text={t(`appStatus.storageProblems.${storageProblem}`)}
        onDismiss={() => runtime.dismissStorageProblem()}
        style={{ boxShadow: `0 4px 16px ${colors.backdrop}` }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: 8,
  },
});
