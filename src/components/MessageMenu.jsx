import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAction from '../hooks/useAction';
import useCopyText from '../hooks/useCopyText';
import useIsBrowser from '../hooks/useIsBrowser';
import useReceiver from '../hooks/useReceiver';
import useUndoToast from '../hooks/useUndoToast';
import ActionMenu from './ActionMenu';
import AppDialog from './AppDialog';
import MessageDetails from './MessageDetails';
import SelectableText from './SelectableText';

/** The menu of `message`, if there is one, and the dialogs that it leads to. */
export default function MessageMenu({ message, onClose }) {
  const { t } = useTranslation();
  const { messages } = useReceiver();
  const copyText = useCopyText();
  const isBrowser = useIsBrowser();
  const runAction = useAction();
  const showUndoToast = useUndoToast();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  async function deleteMessage() {
    const { undoDeletion } = await messages.deleteMessage(message.id);
    showUndoToast(t('message.deleted'), undoDeletion);
  }

  if (dialog) {
    return (
      <AppDialog
        title={t(`message.actions.${dialog.name}`)}
        onClose={closeDialog}>
        {dialog.name === 'details' ? (
          <MessageDetails message={dialog.message} />
        ) : (
          <SelectableText text={dialog.message.body} />
        )}
      </AppDialog>
    );
  }
  if (!message) {
    return null;
  }

  const actions = [
    {
      icon: 'content-copy',
      title: t('message.actions.copy'),
      onPress: () => copyText(message.body),
    },
    !isBrowser && {
      icon: 'cursor-text',
      title: t('message.actions.select'),
      onPress: () => setDialog({ name: 'select', message }),
    },
    {
      icon: 'information-outline',
      title: t('message.actions.details'),
      onPress: () => setDialog({ name: 'details', message }),
    },
    // Deleting a queued reply would not stop the sharer from sending it.
    message.status !== 'queued' && {
      icon: 'delete-outline',
      title: t('message.actions.delete'),
      isDestructive: true,
      onPress: () => runAction(deleteMessage),
    },
  ];
  return (
    <ActionMenu
      title={t('message.options')}
      actions={actions}
      onClose={onClose}
    />
  );
}
