import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Dims the screen behind a dialog. It takes taps, but never the focus. */
export default function Backdrop({ onPress }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
