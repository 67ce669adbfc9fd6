import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLinkAttempt from '../hooks/useLinkAttempt';
import { MONOSPACE_FONT_FAMILY } from '../theme';
import AppButton from './AppButton';
import TextField from './TextField';
import TonalCard from './TonalCard';

const CODE_PLACEHOLDER = 'XXXX XXXX XXXX XXXX XXXX XXXX';

export default function LinkCodeForm({ submitLabel, onScanPress }) {
  const { t } = useTranslation();
  const { isLinking, error, submitCode, setErrorReason } = useLinkAttempt();
  const [text, setText] = useState('');

  function handleChangeText(newText) {
    setText(newText);
    setErrorReason(null);
  }

  function handleSubmit() {
    if (text.trim() === '') {
      setErrorReason('empty');
    } else {
      submitCode(text);
    }
  }

  return (
    <TonalCard style={styles.card}>
      <TextField
        label={t('linkPaste.field')}
        placeholder={CODE_PLACEHOLDER}
        value={text}
        error={error?.title}
        hint={error?.hint ?? t('linkPaste.hint')}
        direction="ltr"
        multiline
        blurOnSubmit
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        style={styles.field}
        inputStyle={styles.input}
      />
      <AppButton
        label={submitLabel}
        isLoading={isLinking}
        onPress={handleSubmit}
      />
      <AppButton
        mode="tonal"
        icon="qrcode-scan"
        label={t('linkPaste.scan')}
        isDisabled={isLinking}
        onPress={onScanPress}
      />
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20 },
  field: { marginBottom: 4 },
  input: {
    minHeight: 96,
    fontFamily: MONOSPACE_FONT_FAMILY,
    lineHeight: 24,
    verticalAlign: 'top',
  },
});
