import { useNavigationState } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '../components/AppButton';
import ConversationHeader from '../components/ConversationHeader';
import ConversationMenu from '../components/ConversationMenu';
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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);

  const header = conversation ? (
    <ConversationHeader
      id={conversation.id}
      address={conversation.address}
      displayName={conversation.displayName}
      lastInboundSlot={conversation.lastInboundSlot}
      onBack={onBack}
      onOpenMenu={openMenu}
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
      {conversation && isMenuOpen && (
        <ConversationMenu
          conversation={conversation}
          onLeave={goBack}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
