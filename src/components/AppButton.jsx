import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../theme';
import AppIcon from './AppIcon';

function getButtonColors(colors, mode, isDisabled) {
  if (mode === 'text') {
    return [undefined, isDisabled ? colors.onSurfaceDisabled : colors.primary];
  }
  if (isDisabled) {
    return [colors.surfaceDisabled, colors.onSurfaceDisabled];
  }
  return mode === 'tonal'
    ? [colors.secondaryContainer, colors.onSecondaryContainer]
    : [colors.primary, colors.onPrimary];
}

/**
 * A Material button. Unlike Paper's, its label wraps at large font scales and
 * its icon is spaced correctly in a right-to-left browser.
 *
 * @param {object} props
 * @param {'filled' | 'tonal' | 'text'} [props.mode]
 * @param {string} [props.color] Overrides the colour of the label and icon.
 */
export default function AppButton({
  label,
  icon,
  mode = 'filled',
  color,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const [backgroundColor, defaultColor] = getButtonColors(
    colors,
    mode,
    isDisabled,
  );
  const labelColor = color ?? defaultColor;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, backgroundColor && { backgroundColor }, style]}>
      <View style={[styles.content, mode === 'text' && styles.textContent]}>
        {isLoading && <ActivityIndicator aria-hidden color={labelColor} />}
        {icon && !isLoading && (
          <AppIcon name={icon} size={20} color={labelColor} />
        )}
        <Text
          variant="labelLarge"
          selectable={false}
          style={[styles.label, { color: labelColor }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: MIN_TOUCH_SIZE / 2, maxWidth: '100%' },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 8,
  },
  textContent: { paddingHorizontal: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
});
