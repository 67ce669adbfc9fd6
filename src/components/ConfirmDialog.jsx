import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import SecondaryText from './SecondaryText';

/** Asks before a destructive action. Confirming calls `onClose` and then `onConfirm`. */
export default function ConfirmDialog({
  isOpen,
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isOpen) {
    return null;
  }

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <AppDialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <AppButton
            mode="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
          <AppButton
            mode="text"
            label={confirmLabel}
            color={colors.error}
            onPress={handleConfirm}
          />
        </>
      }>
      <SecondaryText>{body}</SecondaryText>
    </AppDialog>
  );
}
