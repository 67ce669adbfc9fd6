import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAction from '../hooks/useAction';
import useDebouncedValue from '../hooks/useDebouncedValue';
import useHasElapsed from '../hooks/useHasElapsed';
import useRowMenu from '../hooks/useRowMenu';
import useThreadRows from '../hooks/useThreadRows';
import useThreadScroll from '../hooks/useThreadScroll';
import JumpButton from './JumpButton';
import ListCell from './ListCell';
import MessageMenu from './MessageMenu';
import MessageRow from './MessageRow';

/** Outlasts the first layout, during which the list is not yet in position. */
const LAYOUT_DELAY_MS = 200;
const BOTTOM_ANCHOR = { startRenderingFromBottom: true };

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
  hasOlder,
  hasNewer,
  firstUnreadMessageId,
  highlightedMessageId,
  onRetry,
}) {
  const { t } = useTranslation();
  const runAction = useAction();
  const initialMessageId = highlightedMessageId ?? firstUnreadMessageId;
  const { listKey, listProps, leftEndAt, jumpToNewest } = useThreadScroll(
    thread,
    {
      startsAtEnd: initialMessageId === null,
      lastMessageId: messages.at(-1)?.id,
    },
  );
  const isAwayFromEnd = useDebouncedValue(
    hasNewer || leftEndAt !== null,
    LAYOUT_DELAY_MS,
  );
  const canLoadOlder = useHasElapsed(LAYOUT_DELAY_MS) && hasOlder;
  const { menuItem, openMenu, closeMenu } = useRowMenu(messages);
  const rows = useThreadRows(messages, firstUnreadMessageId);
  useImperativeHandle(ref, () => ({ jumpToNewest }));

  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow
        {...item}
        isHighlighted={item.message.id === highlightedMessageId}
        onOpenMenu={openMenu}
        onRetry={onRetry}
      />
    ),
    [highlightedMessageId, openMenu, onRetry],
  );

  return (
    <View style={styles.container}>
      <FlashList
        key={listKey}
        {...listProps}
        role="group"
        aria-label={t('conversation.listLabel')}
        data={rows}
        keyExtractor={getRowKey}
        CellRendererComponent={ListCell}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={
          listKey === 0
            ? getInitialIndex(messages, initialMessageId)
            : undefined
        }
        maintainVisibleContentPosition={BOTTOM_ANCHOR}
        onStartReached={
          canLoadOlder ? () => runAction(thread.loadOlder) : undefined
        }
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? () => runAction(thread.loadNewer) : undefined}
        onEndReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {isAwayFromEnd && (
        <JumpButton
          direction="down"
          newCount={countInboundAfter(messages, leftEndAt ?? Infinity)}
          onPress={jumpToNewest}
        />
      )}
      <MessageMenu message={menuItem} onClose={closeMenu} />
    </View>
  );
}

export default memo(MessageList);

const styles = StyleSheet.create({
  container: { flex: 1 },
});
