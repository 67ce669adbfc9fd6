import { useTranslation } from 'react-i18next';
import AppButton from '../components/AppButton';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

export default function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('appStatus.crashed.title')}
        body={t('appStatus.crashed.body')}>
        <AppButton label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
