import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsMotionReduced from '../hooks/useIsMotionReduced';
import useIsWide from '../hooks/useIsWide';
import { MAX_CONTENT_WIDTH, RADIUS } from '../theme';

/** The panel of an `ActionSheet`: at the bottom of a narrow window, centred in a wide one. */
export default function SheetPanel({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isMotionReduced = useIsMotionReduced();
  return (
    <View
      style={[
        styles.panel,
        isWide ? styles.centered : styles.docked,
        !isMotionReduced && styles.entrance,
        {
          backgroundColor: colors.elevation.level2,
          paddingBottom: insets.bottom,
        },
      ]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxHeight: '85%',
    alignSelf: 'center',
    overflow: 'hidden',
  },
  centered: {
    maxWidth: 400,
    marginVertical: 'auto',
    borderRadius: RADIUS.sheet,
  },
  docked: {
    maxWidth: MAX_CONTENT_WIDTH,
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  entrance: {
    animationKeyframes: [{ from: { transform: 'translateY(32px)' } }],
    animationDuration: '200ms',
    animationTimingFunction: 'ease-out',
  },
  content: { paddingHorizontal: 8, paddingVertical: 16 },
});
