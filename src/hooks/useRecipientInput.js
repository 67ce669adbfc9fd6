import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateLeftToRight } from '../i18n/bidi';
import { formatAddress } from '../utils/address';
import { removeBidiMarks } from '../utils/digits';
import { parseRecipient } from '../utils/recipientSuggestions';
import useRegionCode from './useRegionCode';

/**
 * The state of the "To" field. `recipient` is the picked suggestion, or else
 * the typed number, or else null.
 */
export default function useRecipientInput() {
  const { t } = useTranslation();
  const regionCode = useRegionCode();
  const [{ text, pickedRecipient, errorKey }, setInput] = useState({
    text: '',
  });
  const recipient = pickedRecipient ?? parseRecipient(text, regionCode);

  const pickRecipient = useCallback(
    suggestion =>
      setInput({
        text: suggestion.displayName ?? suggestion.address,
        pickedRecipient: suggestion,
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
    isPicked: pickedRecipient !== undefined,
    pickRecipient,
    validateRecipient,
    fieldProps: {
      value: text,
      error: errorKey && t(errorKey),
      hint:
        pickedRecipient?.displayName &&
        isolateLeftToRight(formatAddress(pickedRecipient.address, regionCode)),
      // A pasted right-to-left mark would reverse the groups of a number.
      onChangeText: newText => setInput({ text: removeBidiMarks(newText) }),
    },
  };
}
