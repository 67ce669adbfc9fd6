import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import useAction from '../hooks/useAction';
import useReceiver from '../hooks/useReceiver';
import useToast from '../hooks/useToast';
import ConfirmDialog from './ConfirmDialog';
import ListRow from './ListRow';
import TonalCard from './TonalCard';

export default function ReceiverDataSettings() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const receiver = useReceiver();
  const runAction = useAction();
  const showToast = useToast();
  const [pendingAction, setPendingAction] = useState(null);
  const closeDialog = () => setPendingAction(null);

  async function clearMessages() {
    await receiver.messages.clearMessages();
    showToast(t('settings.clear.done'));
  }

  return (
    <TonalCard>
      <ListRow
        icon="delete-outline"
        title={t('settings.clear.title')}
        description={t('settings.clear.description')}
        onPress={() => setPendingAction('clear')}
      />
      <ListRow
        icon="link-variant-off"
        title={t('settings.unlink.title')}
        color={colors.error}
        onPress={() => setPendingAction('unlink')}
      />
      <ConfirmDialog
        isOpen={pendingAction === 'clear'}
        title={t('settings.clear.confirmTitle')}
        body={t('settings.clear.confirmBody')}
        confirmLabel={t('settings.clear.confirm')}
        onConfirm={() => runAction(clearMessages)}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isOpen={pendingAction === 'unlink'}
        title={t('settings.unlink.confirmTitle')}
        body={t('settings.unlink.confirmBody')}
        confirmLabel={t('linkedDevices.unlink')}
        onConfirm={() => runAction(() => receiver.unlinkDevice())}
        onClose={closeDialog}
      />
    </TonalCard>
  );
}
