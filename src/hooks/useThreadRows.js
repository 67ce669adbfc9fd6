import { useMemo } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { buildThreadRows } from '../utils/threadRows';

const rowsByMessage = new WeakMap();

function reuseEqualRow(row) {
  if (!shallow(rowsByMessage.get(row.message), row)) {
    rowsByMessage.set(row.message, row);
  }
  return rowsByMessage.get(row.message);
}

/** An unchanged row keeps its identity, so that FlashList skips its cell. */
export default function useThreadRows(messages, firstUnreadMessageId) {
  return useMemo(
    () => buildThreadRows(messages, firstUnreadMessageId).map(reuseEqualRow),
    [messages, firstUnreadMessageId],
  );
}
