import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Composer from '../components/Composer';
import DiscardPrompt from '../components/DiscardPrompt';
import RecipientField from '../components/RecipientField';
import RecipientSuggestions from '../components/RecipientSuggestions';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import useContacts from '../hooks/useContacts';
import useDebouncedValue from '../hooks/useDebouncedValue';
import useGoBack from '../hooks/useGoBack';
import useInboxState from '../hooks/useInboxState';
import useReceiver from '../hooks/useReceiver';
import useRecipientInput from '../hooks/useRecipientInput';

/** Debounces the filtering of thousands of contacts, which would delay typing. */
const SUGGESTION_DELAY_MS = 100;

export default function ComposeScreen({ navigation }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const receiver = useReceiver();
  const contacts = useContacts();
  const composerRef = useRef(null);
  const [hasText, setHasText] = useState(false);
  const { recipient, isPicked, pickRecipient, validateRecipient, fieldProps } =
    useRecipientInput();
  const query = useDebouncedValue(fieldProps.value, SUGGESTION_DELAY_MS);
  const conversation = useInboxState(({ conversations }) =>
    conversations.find(({ id }) => id === recipient?.id),
  );

  const handlePick = useCallback(
    suggestion => {
      pickRecipient(suggestion);
      composerRef.current.focusInput();
    },
    [pickRecipient],
  );

  function handleSubmitRecipient() {
    if (validateRecipient()) {
      composerRef.current.focusInput();
    }
  }

  async function sendMessage({ body, simSlot }) {
    const { conversationId } = await receiver.sendReply({
      address: recipient.address,
      displayName: recipient.displayName,
      conversationId: isPicked ? conversation?.id : undefined,
      body,
      simSlot,
    });
    navigation.replace('Conversation', {
      conversationKey: receiver.messages.getConversationKey(conversationId),
    });
  }

  return (
    <Screen
      isKeyboardAvoiding
      header={<ScreenHeader title={t('compose.title')} onBack={goBack} />}>
      <RecipientField
        {...fieldProps}
        onSubmitEditing={handleSubmitRecipient}
        style={styles.field}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.suggestions}>
        {!isPicked && (
          <RecipientSuggestions
            query={query}
            contacts={contacts}
            onPick={handlePick}
          />
        )}
      </ScrollView>
      <Composer
        ref={composerRef}
        preferredSlot={conversation?.lastInboundSlot ?? null}
        validateSend={validateRecipient}
        onBodyChange={body => setHasText(body.trim() !== '')}
        onSend={sendMessage}
      />
      <DiscardPrompt hasText={hasText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 16, paddingVertical: 12 },
  suggestions: { paddingHorizontal: 16, paddingBottom: 8 },
});
