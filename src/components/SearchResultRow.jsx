import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MessageMatch from './MessageMatch';
import RecipientRow from './RecipientRow';
import SectionTitle from './SectionTitle';
import TonalCard from './TonalCard';

/** @param {{ row: import('../utils/searchRows').SearchRow }} props */
export default function SearchResultRow({ row, query, onOpen }) {
  const { t } = useTranslation();
  if (row.type === 'heading') {
    return (
      <SectionTitle style={styles.row}>{t(`search.${row.key}`)}</SectionTitle>
    );
  }
  return (
    <TonalCard style={styles.row}>
      {row.type === 'conversation' ? (
        <RecipientRow
          recipient={row.conversation}
          query={query}
          onPick={() => onOpen(row)}
        />
      ) : (
        <MessageMatch
          conversation={row.conversation}
          message={row.message}
          query={query}
          onPress={() => onOpen(row)}
        />
      )}
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 8 },
});
