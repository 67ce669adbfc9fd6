import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useOpenFromInbox from '../hooks/useOpenFromInbox';
import useReceiver from '../hooks/useReceiver';
import useServices from '../hooks/useServices';
import ConversationMenu from './ConversationMenu';
import ConversationRow from './ConversationRow';

/** FlashList would keep the old first row in view and hide a new one above it. */
const NO_POSITION_ANCHOR = { disabled: true };

function getConversationId(conversation) {
  return conversation.id;
}

/**
 * @param {object} props
 * @param {string} [props.selectedKey] The `conversationKey` in the second pane.
 * @param {(conversationKey: string) => void} props.onOpen Must be stable, or every row re-renders.
 */
export default function ConversationList({
  conversations,
  selectedKey,
  header,
  onOpen,
}) {
  const { t } = useTranslation();
  const { getConversationKey } = useReceiver().messages;
  const { haptics } = useServices();
  const openFromInbox = useOpenFromInbox();
  const [menuId, setMenuId] = useState(null);
  const menuConversation =
    menuId !== null && conversations.find(({ id }) => id === menuId);

  const handleOpen = useCallback(
    conversationId => onOpen(getConversationKey(conversationId)),
    [onOpen, getConversationKey],
  );

  const handleOpenMenu = useCallback(
    conversationId => {
      haptics.playSelection();
      setMenuId(conversationId);
    },
    [haptics],
  );

  const renderRow = useCallback(
    ({ item }) => (
      <ConversationRow
        conversation={item}
        isSelected={
          selectedKey !== undefined &&
          getConversationKey(item.id) === selectedKey
        }
        onOpen={handleOpen}
        onOpenMenu={handleOpenMenu}
      />
    ),
    [selectedKey, getConversationKey, handleOpen, handleOpenMenu],
  );

  function closeIfSelected() {
    if (getConversationKey(menuId) === selectedKey) {
      openFromInbox('Inbox');
    }
  }

  return (
    <>
      <FlashList
        role="group"
        aria-label={t('inbox.listLabel')}
        data={conversations}
        keyExtractor={getConversationId}
        renderItem={renderRow}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuConversation && (
        <ConversationMenu
          conversation={menuConversation}
          onLeave={closeIfSelected}
          onClose={() => setMenuId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button.
  content: { paddingHorizontal: 10, paddingTop: 8, paddingBottom: 88 },
});
