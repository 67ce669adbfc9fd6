import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useReachability from '../hooks/useReachability';
import SecondaryText from './SecondaryText';

/** The SIM phone's online dot, followed by the text in `children`. */
export default function ReachabilityLine(textProps) {
  const { colors } = useTheme();
  const backgroundColor = {
    online: colors.success,
    offline: colors.error,
    checking: colors.outline,
    unknown: colors.outline,
  }[useReachability()];
  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor }]} />
      <SecondaryText {...textProps} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  text: { flexShrink: 1 },
});
