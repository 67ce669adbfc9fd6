import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../components/Screen';
import ScrollingEmptyState from '../components/ScrollingEmptyState';
import SearchHeader from '../components/SearchHeader';
import SearchResults from '../components/SearchResults';
import useDebouncedValue from '../hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 150;

export default function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return (
    <Screen
      isKeyboardAvoiding
      header={<SearchHeader text={text} onChangeText={setText} />}>
      {query === '' ? (
        <ScrollingEmptyState icon="magnify" body={t('search.hint')} />
      ) : (
        <SearchResults query={query} />
      )}
    </Screen>
  );
}
