import { useEffect, useState } from 'react';
import useReceiver from './useReceiver';

const INITIAL_PROGRESS = {
  messages: [],
  fraction: 0,
  isComplete: false,
  isTruncated: false,
};

/** @returns {import('../types/MessageStoreTypes').SearchProgress} */
export default function useMessageSearch(query) {
  const { messages } = useReceiver();
  const [result, setResult] = useState(null);

  useEffect(
    () =>
      messages.searchMessages(query, progress =>
        setResult({ query, progress }),
      ),
    [messages, query],
  );

  return result?.query === query ? result.progress : INITIAL_PROGRESS;
}
