import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { RADIUS } from '../theme';
import AppIcon from './AppIcon';
import SecondaryText from './SecondaryText';

/**
 * A row of a card or a sheet. With `onPress` it is a button, and any other
 * props (`role`, `aria-checked`) go to that button.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.leading] Shown instead of `icon`.
 * @param {string} [props.color] Overrides the colour of the icon and the text.
 * @param {import('react').ReactNode} [props.children] Shown under `description`.
 */
export default function ListRow({
  icon,
  leading,
  title,
  description,
  trailing,
  color,
  role = 'button',
  onPress,
  style,
  children,
  ...buttonProps
}) {
  const colorStyle = color && { color };
  const content = (
    <View style={[styles.row, style]}>
      {icon ? <AppIcon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <Text variant="titleMedium" style={colorStyle}>
          {title}
        </Text>
        {Boolean(description) && (
          <SecondaryText style={colorStyle}>{description}</SecondaryText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) {
    return content;
  }

  // In a browser, the space bar presses only elements with the role "button".
  function handleKeyDown(event) {
    if (event.key === ' ' && role !== 'button') {
      event.preventDefault();
      onPress();
    }
  }

  return (
    <TouchableRipple
      {...buttonProps}
      role={role}
      onKeyDown={handleKeyDown}
      onPress={() => onPress()}
      style={styles.button}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
