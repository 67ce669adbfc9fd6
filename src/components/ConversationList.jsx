import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useOpenFromInbox from '../hooks/useOpenFromInbox';
import useReceiver from '../hooks/useReceiver';
import useRowMenu from '../hooks/useRowMenu';
import ConversationMenu from './ConversationMenu';
import ConversationRow from './ConversationRow';
import ListCell from './ListCell';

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
  ...listProps
}) {
  const { t } = useTranslation();
  const { getConversationKey } = useReceiver().messages;
  const openFromInbox = useOpenFromInbox();
  const { menuItem, openMenu, closeMenu } = useRowMenu(conversations);

  const handleOpen = useCallback(
    conversationId => onOpen(getConversationKey(conversationId)),
    [onOpen, getConversationKey],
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
        onOpenMenu={openMenu}
      />
    ),
    [selectedKey, getConversationKey, handleOpen, openMenu],
  );

  function closeIfSelected() {
    if (getConversationKey(menuItem.id) === selectedKey) {
      openFromInbox('Inbox');
    }
  }

  return (
    <>
      <FlashList
        {...listProps}
        role="group"
        aria-label={t('inbox.listLabel')}
        data={conversations}
        keyExtractor={getConversationId}
        CellRendererComponent={ListCell}
        renderItem={renderRow}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuItem && (
        <ConversationMenu
          conversation={menuItem}
          onLeave={closeIfSelected}
          onClose={closeMenu}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button.
  content: { paddingHorizontal: 10, paddingTop: 8, paddingBottom: 88 },
});
