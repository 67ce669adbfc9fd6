import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '../components/AppButton';
import ConfirmDialog from '../components/ConfirmDialog';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import useAction from '../hooks/useAction';
import useReceiver from '../hooks/useReceiver';

export default function LinkBrokenScreen() {
  const { t } = useTranslation();
  const receiver = useReceiver();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen isScrollable>
      <EmptyState
        icon="link-variant-off"
        tone="warning"
        title={t('linkBroken.title')}
        body={t('linkBroken.body')}>
        <AppButton
          label={t('linkBroken.action')}
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('linkBroken.confirmTitle')}
        body={t('linkBroken.confirmBody')}
        confirmLabel={t('linkBroken.confirm')}
        onConfirm={() => runAction(() => receiver.unlinkDevice())}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
