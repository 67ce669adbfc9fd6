import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import useEntranceStyle from '../hooks/useEntranceStyle';
import useMenuReveal from '../hooks/useMenuReveal';
import DaySeparator from './DaySeparator';
import FailureFooter from './FailureFooter';
import MessageBubble from './MessageBubble';
import MessageFooter from './MessageFooter';
import RowMenuButton from './RowMenuButton';
import UnreadDivider from './UnreadDivider';

/** Draws one `ThreadRow`. */
function MessageRow({
  message,
  startsDay,
  startsUnread,
  startsGroup,
  joinsPrevious,
  hasFooter,
  isHighlighted,
  onOpenMenu,
  onRetry,
}) {
  const { t } = useTranslation();
  const { rowProps, buttonProps } = useMenuReveal();
  const entranceStyle = useEntranceStyle(message);
  const Footer = message.status === 'failed' ? FailureFooter : MessageFooter;
  const openMenu = () => onOpenMenu(message.id);

  return (
    <Animated.View
      style={[styles.row, startsGroup && styles.groupStart, entranceStyle]}>
      {startsDay && <DaySeparator timeMs={message.createdAt} />}
      {startsUnread && <UnreadDivider />}
      <View {...rowProps} style={[styles.line, styles[message.direction]]}>
        <MessageBubble
          message={message}
          joinsPrevious={joinsPrevious}
          joinsNext={!hasFooter}
          isHighlighted={isHighlighted}
          onOpenMenu={openMenu}
        />
        <RowMenuButton
          {...buttonProps}
          label={t('message.options')}
          onPress={openMenu}
          style={styles.menuButton}
        />
      </View>
      {hasFooter && <Footer message={message} onRetry={onRetry} />}
    </Animated.View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingTop: 2 },
  groupStart: { paddingTop: 6 },
  line: { alignItems: 'center', gap: 2 },
  in: { flexDirection: 'row' },
  out: { flexDirection: 'row-reverse' },
  // The button is taller than a one-line bubble and must not stretch the row.
  menuButton: { marginVertical: -4 },
});
