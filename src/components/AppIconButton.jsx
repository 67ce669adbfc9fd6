import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../theme';
import AppIcon from './AppIcon';

/** A round icon button with a full-size touch target. Screen readers read `label`. */
export default function AppIconButton({ icon, label, color, onPress }) {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <AppIcon name={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
