import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme';
import AppIcon from './AppIcon';

/** A Material chip, 32 dp tall, inside a full-size touch target. */
export default function TonalChip({
  icon,
  label,
  accessibilityLabel = label,
  borderRadius = RADIUS.chip,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.target, { borderRadius }, style]}>
      {({ pressed, hovered }) => (
        <View
          style={[
            styles.chip,
            { borderRadius, backgroundColor: colors.primaryContainer },
            (pressed || hovered) && { backgroundColor: colors.inversePrimary },
          ]}>
          <AppIcon name={icon} size={16} color={colors.onPrimaryContainer} />
          <Text
            variant="labelLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            selectable={false}
            style={[styles.label, { color: colors.onPrimaryContainer }]}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 10,
    paddingEnd: 12,
  },
  label: { flexShrink: 1 },
});
