import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import ConversationList from '../components/ConversationList';
import ListActivity from '../components/ListActivity';
import ListSpinner from '../components/ListSpinner';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollingEmptyState from '../components/ScrollingEmptyState';
import useConversations from '../hooks/useConversations';
import useGoBack from '../hooks/useGoBack';

export default function ArchiveScreen({ navigation }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { conversations, isComplete } = useConversations({ isArchived: true });
  const isEmpty = conversations.length === 0;
  const handleOpen = useCallback(
    conversationKey => navigation.navigate('Conversation', { conversationKey }),
    [navigation],
  );

  return (
    <Screen
      header={<ScreenHeader title={t('archive.title')} onBack={goBack} />}>
      {isEmpty && !isComplete && <ListSpinner />}
      {isEmpty && isComplete && (
        <ScrollingEmptyState
          icon="archive-outline"
          title={t('archive.emptyTitle')}
          body={t('archive.emptyBody')}
        />
      )}
      {!isEmpty && (
        <ListActivity>
          <ConversationList conversations={conversations} onOpen={handleOpen} />
        </ListActivity>
      )}
    </Screen>
  );
}
