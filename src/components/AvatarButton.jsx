import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { RADIUS } from '../theme';
import RecipientAvatar from './RecipientAvatar';

/** A list row: the avatar of `recipient` beside the lines in `children`. */
export default function AvatarButton({
  recipient,
  contentStyle,
  children,
  ...buttonProps
}) {
  // While `ListActivity` hides a list, its buttons get no pointer-leave event
  // and would stay hovered. Hiding runs this cleanup, which remounts the button.
  const [mountCount, setMountCount] = useState(0);
  useEffect(() => () => setMountCount(count => count + 1), []);
  return (
    <TouchableRipple
      key={mountCount}
      role="button"
      {...buttonProps}
      style={styles.button}>
      <View style={[styles.content, contentStyle]}>
        <RecipientAvatar recipient={recipient} />
        <View style={styles.lines}>{children}</View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // The surrounding card would clip a focus ring drawn outside the button.
  button: { borderRadius: RADIUS.card, outlineOffset: -2 },
  content: { flexDirection: 'row', gap: 12, padding: 12 },
  lines: { flex: 1, justifyContent: 'center', gap: 2 },
});
