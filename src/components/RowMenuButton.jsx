import { StyleSheet, View } from 'react-native';
import useIsBrowser from '../hooks/useIsBrowser';
import AppIconButton from './AppIconButton';

/** A browser's counterpart of a long press. See `useMenuReveal`. */
export default function RowMenuButton({
  label,
  isRevealed,
  onFocusChange,
  onPress,
  style,
}) {
  const isBrowser = useIsBrowser();
  if (!isBrowser) {
    return null;
  }
  return (
    <View
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={[style, !isRevealed && styles.hidden]}>
      <AppIconButton icon="dots-vertical" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
