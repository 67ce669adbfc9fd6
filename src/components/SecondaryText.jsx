import { Text, useTheme } from 'react-native-paper';

/** Supporting text, in the theme's lower-emphasis colour. */
export default function SecondaryText({
  variant = 'bodyMedium',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      variant={variant}
      style={[{ color: colors.onSurfaceVariant }, style]}
    />
  );
}
