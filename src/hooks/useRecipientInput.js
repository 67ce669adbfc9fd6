import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateLeftToRight } from '../i18n/bidi';
import { formatAddress } from '../utils/address';
import { parseRecipient } from '../utils/recipientSuggestions';
import useRegionCode from './useRegionCode';

/**
 * The state of the "To" field. `recipient` is the picked suggestion, or else
 * the typed number, or else null.
 */
export default function useRecipientInput() {
  const { t } = useTranslation();
  const regionCode = useRegionCode();
  const [{ text, picked, errorKey }, setInput] = useState({ text: '' });
  const recipient = picked ?? parseRecipient(text, regionCode);

  const pickRecipient = useCallback(
    suggestion =>
      setInput({
        text: suggestion.displayName ?? suggestion.address,
        picked: suggestion,
      }),
    [],
  );

  function validateRecipient() {
    if (recipient === null) {
      setInput({
        text,
        errorKey:
          text.trim() === ''
            ? 'compose.recipientMissing'
            : 'compose.recipientInvalid',
      });
    }
    return recipient !== null;
  }

  return {
    recipient,
    isPicked: picked !== undefined,
    pickRecipient,
    validateRecipient,
    fieldProps: {
      value: text,
      error: errorKey && t(errorKey),
      hint:
        picked?.displayName &&
        isolateLeftToRight(formatAddress(picked.address, regionCode)),
      onChangeText: newText => setInput({ text: newText }),
    },
  };
}
