import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import useInboxState from '../hooks/useInboxState';
import useMessageSearch from '../hooks/useMessageSearch';
import useReceiver from '../hooks/useReceiver';
import { matchesConversation } from '../utils/recipientSuggestions';
import { buildSearchRows } from '../utils/searchRows';
import ListActivity from './ListActivity';
import ListCell from './ListCell';
import ScrollingEmptyState from './ScrollingEmptyState';
import SearchResultRow from './SearchResultRow';
import SecondaryText from './SecondaryText';

function SearchResults({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getConversationKey } = useReceiver().messages;
  const conversations = useInboxState(state => state.conversations);
  const progress = useMessageSearch(query);
  const matchingConversations = useMemo(
    () => conversations.filter(entry => matchesConversation(entry, query)),
    [conversations, query],
  );
  const rows = buildSearchRows({
    conversations,
    matchingConversations,
    matchingMessages: progress.messages,
  });

  function openResult({ conversation, message }) {
    navigation.navigate('Conversation', {
      conversationKey: getConversationKey(conversation.id),
      ...(message && { messageId: message.id }),
    });
  }

  if (progress.isComplete && rows.length === 0) {
    return (
      <ScrollingEmptyState
        icon="text-search"
        title={t('search.noResultsTitle')}
        body={t('search.noResultsBody')}
      />
    );
  }
  const footer = progress.isTruncated ? (
    <SecondaryText style={styles.footer}>{t('search.truncated')}</SecondaryText>
  ) : null;

  return (
    <ListActivity>
      <View style={styles.progress}>
        {!progress.isComplete && (
          <ProgressBar
            aria-label={t('search.searching')}
            animatedValue={progress.fraction}
          />
        )}
      </View>
      <FlashList
        key={query}
        role="group"
        aria-label={t('search.resultsLabel')}
        data={rows}
        keyExtractor={row => row.key}
        CellRendererComponent={ListCell}
        getItemType={row => row.type}
        renderItem={({ item }) => (
          <SearchResultRow row={item} query={query} onOpen={openResult} />
        )}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ListActivity>
  );
}

export default memo(SearchResults);

const styles = StyleSheet.create({
  progress: { height: 4 },
  content: { paddingHorizontal: 10, paddingBottom: 8 },
  footer: { padding: 16, textAlign: 'center' },
});
