import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../theme';

/** A flat card without padding. It clips the ripples of the rows inside it. */
export default function TonalCard({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
