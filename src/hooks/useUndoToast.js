import { useTranslation } from 'react-i18next';
import useAction from './useAction';
import useToast from './useToast';

/** @returns {(text: string, undoChange: () => Promise<void>) => void} */
export default function useUndoToast() {
  const { t } = useTranslation();
  const runAction = useAction();
  const showToast = useToast();
  return (text, undoChange) =>
    showToast(text, {
      actionLabel: t('conversation.undo'),
      onAction: () => runAction(undoChange),
    });
}
