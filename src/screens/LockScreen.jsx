import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import AppButton from '../components/AppButton';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import useHardwareBack from '../hooks/useHardwareBack';

export default function LockScreen({ onUnlock }) {
  const { t } = useTranslation();
  useHardwareBack(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Screen isScrollable>
      <EmptyState
        icon="lock-outline"
        title={t('appLock.title')}
        body={t('appLock.body')}>
        <AppButton
          icon="lock-open-variant-outline"
          label={t('appLock.unlock')}
          onPress={onUnlock}
        />
      </EmptyState>
    </Screen>
  );
}
