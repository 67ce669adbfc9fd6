import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import useIsBrowser from '../hooks/useIsBrowser';
import { getTextDirection } from '../i18n/bidi';
import AppIconButton from './AppIconButton';
import TextField from './TextField';

/** The "To" field. On a phone it switches between keyboard and dial pad. */
export default function RecipientField({ value, ...fieldProps }) {
  const { t } = useTranslation();
  const isBrowser = useIsBrowser();
  const isRtl = useTheme().direction === 'rtl';
  const [isDialPad, setIsDialPad] = useState(false);
  return (
    <TextField
      {...fieldProps}
      isLabelInline
      autoFocus
      label={t('compose.recipientLabel')}
      placeholder={t('compose.recipientPlaceholder')}
      value={value}
      direction={value === '' ? undefined : getTextDirection(value)}
      // The text stays beside its label, whatever its own direction.
      inputStyle={{ textAlign: isRtl ? 'right' : 'left' }}
      inputMode={isDialPad ? 'tel' : 'text'}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
      trailing={
        !isBrowser && (
          <AppIconButton
            icon={isDialPad ? 'keyboard-outline' : 'dialpad'}
            label={
              isDialPad ? t('compose.showKeyboard') : t('compose.showDialPad')
            }
            onPress={() => setIsDialPad(!isDialPad)}
          />
        )
      }
    />
  );
}
