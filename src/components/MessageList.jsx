import { FlashList } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAction from '../hooks/useAction';
import useServices from '../hooks/useServices';
import useThreadScroll, { FOLLOW_THRESHOLD } from '../hooks/useThreadScroll';
import { buildThreadRows } from '../utils/threadRows';
import JumpButton from './JumpButton';
import MessageMenu from './MessageMenu';
import MessageRow from './MessageRow';

function getRowKey(row) {
  return row.message.id;
}

function getRowType(row) {
  return row.message.direction;
}

/** Without `messageId` in `messages`, returns undefined to start at the end. */
function getInitialIndex(messages, messageId) {
  const index = messages.findIndex(({ id }) => id === messageId);
  return index === -1 ? undefined : index;
}

function countInboundAfter(messages, timeMs) {
  return messages.filter(
    message => message.direction === 'in' && message.createdAt > timeMs,
  ).length;
}

/** The scrolling window on a thread. `ref` receives `{ jumpToNewest }`. */
function MessageList({
  ref,
  thread,
  messages,
  hasNewer,
  firstUnreadMessageId,
  highlightedMessageId,
  onRetry,
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const runAction = useAction();
  const { listRef, listKey, leftEndAt, handleScroll, jumpToNewest } =
    useThreadScroll(thread);
  const [menuId, setMenuId] = useState(null);
  const menuMessage = menuId && messages.find(({ id }) => id === menuId);
  const initialMessageId =
    listKey === 0 ? (highlightedMessageId ?? firstUnreadMessageId) : null;
  const rows = useMemo(
    () => buildThreadRows(messages, firstUnreadMessageId),
    [messages, firstUnreadMessageId],
  );
  useImperativeHandle(ref, () => ({ jumpToNewest }), [jumpToNewest]);

  const handleOpenMenu = useCallback(
    messageId => {
      haptics.playSelection();
      setMenuId(messageId);
    },
    [haptics],
  );

  // Spreading the row lets `memo` skip the rows whose values are unchanged.
  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow
        {...item}
        isHighlighted={item.message.id === highlightedMessageId}
        onOpenMenu={handleOpenMenu}
        onRetry={onRetry}
      />
    ),
    [highlightedMessageId, handleOpenMenu, onRetry],
  );

  return (
    <View style={styles.container}>
      <FlashList
        key={listKey}
        ref={listRef}
        role="group"
        aria-label={t('conversation.listLabel')}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={getInitialIndex(messages, initialMessageId)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          animateAutoScrollToBottom: false,
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOW_THRESHOLD,
        }}
        onStartReached={() => runAction(thread.loadOlder)}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? () => runAction(thread.loadNewer) : undefined}
        onEndReachedThreshold={1}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {(hasNewer || leftEndAt !== null) && (
        <JumpButton
          newCount={countInboundAfter(messages, leftEndAt ?? Infinity)}
          onPress={jumpToNewest}
        />
      )}
      <MessageMenu message={menuMessage} onClose={() => setMenuId(null)} />
    </View>
  );
}

export default memo(MessageList);

const styles = StyleSheet.create({
  container: { flex: 1 },
});
