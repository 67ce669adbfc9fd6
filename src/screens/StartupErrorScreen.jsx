import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '../components/AppButton';
import ConfirmDialog from '../components/ConfirmDialog';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import useAction from '../hooks/useAction';
import useRuntime from '../hooks/useRuntime';

const ICON_BY_STATUS = {
  load_failed: 'cloud-off-outline',
  storage_failed: 'database-alert-outline',
  key_missing: 'key-alert-outline',
  unsupported_format: 'update',
};

export default function StartupErrorScreen({ status }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen isScrollable>
      <EmptyState
        icon={ICON_BY_STATUS[status]}
        tone="warning"
        title={t(`appStatus.${status}.title`)}
        body={t(`appStatus.${status}.body`)}>
        {status === 'key_missing' && (
          <AppButton
            label={t('appStatus.reset.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </EmptyState>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('appStatus.reset.title')}
        body={t('appStatus.reset.body')}
        confirmLabel={t('appStatus.reset.confirm')}
        onConfirm={() => runAction(() => runtime.resetDevice())}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
