import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneColors } from '../theme';
import AppIcon from './AppIcon';

/**
 * An icon on a tonal rounded square.
 *
 * @param {object} props
 * @param {{ background: string, foreground: string }} [props.colors] Overrides `tone`.
 */
export default function IconTile({
  icon,
  size = 44,
  tone = 'primary',
  colors,
  style,
}) {
  const theme = useTheme();
  const { background, foreground } = colors ?? getToneColors(theme, tone);
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: Math.round(size * 0.27),
    backgroundColor: background,
  };
  return (
    <View style={[styles.tile, shapeStyle, style]}>
      <AppIcon name={icon} size={2 * Math.round(size / 4)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
