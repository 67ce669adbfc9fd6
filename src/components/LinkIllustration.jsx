import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppIcon from './AppIcon';
import IconTile from './IconTile';
import PlatformTile from './PlatformTile';

const TILE_SIZE = 88;
const DOT_INDEXES = [0, 1, 2, 3];

/** The SIM phone and a device of `platform`, joined through a lock. */
export default function LinkIllustration({ platform = 'web', style }) {
  const { accents, colors } = useTheme();
  const dots = (
    <View style={styles.dots}>
      {DOT_INDEXES.map(index => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor: colors.outlineVariant }]}
        />
      ))}
    </View>
  );
  return (
    <View aria-hidden style={[styles.row, style]}>
      <IconTile
        icon="cellphone-message"
        size={TILE_SIZE}
        colors={accents.blue}
      />
      {dots}
      <AppIcon name="lock" size={28} color={colors.primary} />
      {dots}
      <PlatformTile platform={platform} size={TILE_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
