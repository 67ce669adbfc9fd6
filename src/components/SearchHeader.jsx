import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import useGoBack from '../hooks/useGoBack';
import { MIN_TOUCH_SIZE } from '../theme';
import AppIconButton from './AppIconButton';
import ScreenHeader from './ScreenHeader';

export default function SearchHeader({ text, onChangeText }) {
  const { t } = useTranslation();
  const { colors, direction, fonts } = useTheme();
  const goBack = useGoBack();
  const inputRef = useRef(null);

  function clearText() {
    onChangeText('');
    inputRef.current.focus();
  }

  const clearButton = text !== '' && (
    <AppIconButton icon="close" label={t('search.clear')} onPress={clearText} />
  );

  return (
    <ScreenHeader onBack={goBack} actions={clearButton}>
      <TextInput
        ref={inputRef}
        autoFocus
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={onChangeText}
        style={[
          styles.input,
          styles[direction],
          { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily },
        ]}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: 18,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
});
