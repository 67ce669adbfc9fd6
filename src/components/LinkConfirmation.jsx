import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAction from '../hooks/useAction';
import useSharer from '../hooks/useSharer';
import { isolateText } from '../i18n/bidi';
import AppButton from './AppButton';
import CheckNumberPanel from './CheckNumberPanel';
import Screen from './Screen';

/** The sharer's check-number step. */
export default function LinkConfirmation({ header, linking, onMismatch }) {
  const { t } = useTranslation();
  const sharer = useSharer();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmLink() {
    setIsConfirming(true);
    await runAction(() => sharer.confirmLink());
    setIsConfirming(false);
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <>
          <AppButton
            label={t('checkNumber.confirm')}
            isLoading={isConfirming}
            onPress={confirmLink}
          />
          <AppButton
            mode="text"
            label={t('checkNumber.reject')}
            isDisabled={isConfirming}
            onPress={onMismatch}
          />
        </>
      }>
      <CheckNumberPanel
        checkNumber={linking.checkNumber}
        platform={linking.platform}
        title={t('checkNumber.question', {
          deviceName: isolateText(linking.deviceName),
        })}
        body={t('checkNumber.consequence')}
      />
    </Screen>
  );
}
