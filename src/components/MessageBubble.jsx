import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneColors, RADIUS } from '../theme';
import CopyCodeChip from './CopyCodeChip';
import MessageBody from './MessageBody';

const JOINED_RADIUS = 4;

function getBubbleColors(theme, message, isHighlighted) {
  const { colors } = theme;
  if (isHighlighted) {
    return getToneColors(theme, 'warning');
  }
  if (message.status === 'failed') {
    return getToneColors(theme, 'error');
  }
  return message.direction === 'out'
    ? { background: colors.primary, foreground: colors.onPrimary }
    : { background: colors.inboundBubble, foreground: colors.onSurface };
}

export default function MessageBubble({
  message,
  joinsPrevious,
  joinsNext,
  isHighlighted,
  onOpenMenu,
}) {
  const { background, foreground } = getBubbleColors(
    useTheme(),
    message,
    isHighlighted,
  );
  const isOutbound = message.direction === 'out';
  // `accessible` would hide the links and the chip from a screen reader.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onOpenMenu}
      style={({ pressed }) => [
        styles.bubble,
        { backgroundColor: background },
        joinsPrevious && (isOutbound ? styles.joinTopEnd : styles.joinTopStart),
        joinsNext &&
          (isOutbound ? styles.joinBottomEnd : styles.joinBottomStart),
        pressed && styles.pressed,
      ]}>
      <MessageBody
        message={message}
        color={foreground}
        onOpenMenu={onOpenMenu}
      />
      {message.detectedCode && (
        <CopyCodeChip code={message.detectedCode} style={styles.chip} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    borderRadius: RADIUS.bubble,
    paddingHorizontal: 14,
    paddingVertical: 9,
    cursor: 'auto',
  },
  joinTopStart: { borderTopStartRadius: JOINED_RADIUS },
  joinTopEnd: { borderTopEndRadius: JOINED_RADIUS },
  joinBottomStart: { borderBottomStartRadius: JOINED_RADIUS },
  joinBottomEnd: { borderBottomEndRadius: JOINED_RADIUS },
  pressed: { opacity: 0.85 },
  chip: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -5 },
});
