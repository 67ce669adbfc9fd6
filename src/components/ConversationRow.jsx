import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useCurrentTime from '../hooks/useCurrentTime';
import useMenuReveal from '../hooks/useMenuReveal';
import useRecipientLabels from '../hooks/useRecipientLabels';
import { MIN_TOUCH_SIZE } from '../theme';
import { getFreshCode, isConversationUnread } from '../utils/conversations';
import AppIcon from './AppIcon';
import AvatarButton from './AvatarButton';
import ConversationSnippet from './ConversationSnippet';
import CopyCodeChip from './CopyCodeChip';
import RowHeading from './RowHeading';
import RowMenuButton from './RowMenuButton';
import TonalCard from './TonalCard';
import UnreadBadge from './UnreadBadge';

/** The chip and the menu overlay the row, because buttons must not be nested. */
function ConversationRow({ conversation, isSelected, onOpen, onOpenMenu }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isRevealed, rowProps, buttonProps } = useMenuReveal();
  const { title } = useRecipientLabels(conversation);
  const { id, isMuted, isPinned, lastMessageAt, unreadCount } = conversation;
  const code = getFreshCode(conversation, useCurrentTime());
  const isUnread = isConversationUnread(conversation);
  const backgroundColor = isSelected ? colors.secondaryContainer : colors.card;
  const markProps = { size: 16, color: colors.onSurfaceVariant };
  const menuLabel = t('conversation.options');
  const openMenu = () => onOpenMenu(id);

  return (
    <TonalCard {...rowProps} style={[styles.card, { backgroundColor }]}>
      <AvatarButton
        recipient={conversation}
        aria-current={isSelected}
        accessibilityActions={[{ name: 'longpress', label: menuLabel }]}
        onAccessibilityAction={openMenu}
        onPress={() => onOpen(id)}
        onLongPress={openMenu}
        contentStyle={[
          code && styles.aboveChip,
          isRevealed && styles.besideMenuButton,
        ]}>
        <RowHeading title={title} timeMs={lastMessageAt} isUnread={isUnread} />
        <View style={styles.secondLine}>
          <ConversationSnippet conversation={conversation} />
          {isMuted && (
            <AppIcon {...markProps} name="bell-off" label={t('inbox.muted')} />
          )}
          {isPinned && (
            <AppIcon {...markProps} name="pin" label={t('inbox.pinned')} />
          )}
          {isUnread && <UnreadBadge count={unreadCount} />}
        </View>
      </AvatarButton>
      {code && <CopyCodeChip code={code} style={styles.chip} />}
      <RowMenuButton
        {...buttonProps}
        label={menuLabel}
        onPress={openMenu}
        style={styles.menuButton}
      />
    </TonalCard>
  );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  aboveChip: { paddingBottom: 50 },
  besideMenuButton: { paddingEnd: MIN_TOUCH_SIZE + 4 },
  secondLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  chip: { position: 'absolute', start: 70, bottom: 4 },
  menuButton: { position: 'absolute', top: 11, end: 2 },
});
