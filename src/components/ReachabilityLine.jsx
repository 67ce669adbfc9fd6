import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import SecondaryText from './SecondaryText';

/**
 * A dot in the colour of `reachability`, or a spinner while `isBusy`, followed
 * by the text in `children`.
 */
export default function ReachabilityLine({
  reachability,
  isBusy = false,
  ...textProps
}) {
  const { colors } = useTheme();
  const backgroundColor = {
    online: colors.success,
    offline: colors.error,
    checking: colors.outline,
    unknown: colors.outline,
  }[reachability];
  return (
    <View style={styles.line}>
      {isBusy ? (
        <ActivityIndicator
          aria-hidden
          color={colors.primary}
          style={[styles.dot, styles.spinner]}
        />
      ) : (
        <View style={[styles.dot, { backgroundColor }]} />
      )}
      <SecondaryText {...textProps} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  // iOS ignores a numeric `size`, so the 20 dp spinner is scaled instead.
  spinner: { transform: [{ scale: 0.55 }] },
  text: { flexShrink: 1 },
});
