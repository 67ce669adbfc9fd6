import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useInboxState from '../hooks/useInboxState';
import useRegionCode from '../hooks/useRegionCode';
import { suggestRecipients } from '../utils/recipientSuggestions';
import RecipientRow from './RecipientRow';
import SecondaryText from './SecondaryText';
import TonalCard from './TonalCard';

function RecipientSuggestions({ query, contacts, onPick }) {
  const { t } = useTranslation();
  const conversations = useInboxState(state => state.conversations);
  const regionCode = useRegionCode();
  const recipients = useMemo(
    () => suggestRecipients({ query, conversations, contacts, regionCode }),
    [query, conversations, contacts, regionCode],
  );

  if (recipients.length === 0) {
    return (
      <SecondaryText style={styles.hint}>
        {contacts.length === 0 ? t('compose.hint') : t('compose.noMatch')}
      </SecondaryText>
    );
  }
  return (
    <TonalCard
      role="group"
      aria-label={t('compose.suggestionsLabel')}
      style={styles.card}>
      {recipients.map(recipient => (
        <RecipientRow
          key={recipient.id}
          recipient={recipient}
          contentStyle={styles.row}
          onPick={onPick}
        />
      ))}
    </TonalCard>
  );
}

export default memo(RecipientSuggestions);

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  row: { paddingVertical: 8 },
  hint: { padding: 24, textAlign: 'center' },
});
