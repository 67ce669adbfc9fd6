import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '../components/AppButton';
import ConversationHeader from '../components/ConversationHeader';
import ConversationThread from '../components/ConversationThread';
import ListSpinner from '../components/ListSpinner';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollingEmptyState from '../components/ScrollingEmptyState';
import useGoBack from '../hooks/useGoBack';
import useIsWide from '../hooks/useIsWide';
import useThread from '../hooks/useThread';

export default function ConversationScreen({ route }) {
  const { conversationKey, messageId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isWide = useIsWide();
  const isAboveInbox = useNavigationState(state => state.routes.length <= 2);
  const threadState = useThread(conversationKey, messageId);
  const conversation = threadState?.conversation;
  const onBack = isWide && isAboveInbox ? undefined : goBack;

  const header = conversation ? (
    <ConversationHeader
      conversation={conversation}
      onBack={onBack}
      onLeave={goBack}
    />
  ) : (
    <ScreenHeader onBack={onBack} />
  );

  return (
    <Screen isKeyboardAvoiding maxWidth="100%" header={header}>
      {threadState === null && <ListSpinner />}
      {conversation === null && (
        <ScrollingEmptyState
          icon="message-off-outline"
          title={t('conversation.missingTitle')}
          body={t('conversation.missingBody')}>
          <AppButton
            mode="tonal"
            label={t('conversation.missingAction')}
            onPress={goBack}
          />
        </ScrollingEmptyState>
      )}
      {conversation && (
        <ConversationThread
          key={conversation.id}
          {...threadState}
          highlightedMessageId={messageId}
        />
      )}
    </Screen>
  );
}
