import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useUnloadPrompt from '../hooks/useUnloadPrompt';
import ConfirmDialog from './ConfirmDialog';

/** Asks before the user leaves a screen while `hasText` is true. */
export default function DiscardPrompt({ hasText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasText, ({ data }) => setBlockedAction(data.action));
  useUnloadPrompt(() => hasText);
  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t('compose.discardTitle')}
      body={t('compose.discardBody')}
      confirmLabel={t('compose.discard')}
      cancelLabel={t('compose.keepWriting')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
