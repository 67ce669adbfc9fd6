import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const DIRECTIONAL_ICON_NAMES = new Set([
  'arrow-left',
  'chevron-right',
  'send',
  'send-outline',
]);

/**
 * A Material icon, mirrored in right-to-left layouts if it has a direction.
 * Screen readers skip it unless it has a `label`.
 */
export default function AppIcon({ name, size = 24, color, label }) {
  const theme = useTheme();
  const isMirrored =
    theme.direction === 'rtl' && DIRECTIONAL_ICON_NAMES.has(name);
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View
      {...accessibilityProps}
      style={[{ width: size, height: size }, isMirrored && styles.mirrored]}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color ?? theme.colors.onSurface}
        style={{ lineHeight: size }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
