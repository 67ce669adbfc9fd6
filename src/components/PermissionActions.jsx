import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useOpenSettings from '../hooks/useOpenSettings';
import {
  isBlockedStatus,
  isDenialShown,
  PERMISSION_STEPS,
} from '../utils/permissionSteps';
import AppButton from './AppButton';
import SecondaryText from './SecondaryText';

/** The buttons for a `step` whose permission has `status`. */
export default function PermissionActions({
  step,
  status,
  isRequesting,
  onRequest,
  onSkip,
}) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const requestButton = (
    <AppButton
      label={t(`permissions.steps.${step.name}.action`)}
      isLoading={isRequesting}
      onPress={onRequest}
    />
  );

  if (!isDenialShown(step, status)) {
    return (
      <>
        <SecondaryText
          variant="bodySmall"
          aria-live="polite"
          style={styles.progress}>
          {t('permissions.progress', {
            stepNumber: PERMISSION_STEPS.indexOf(step) + 1,
            stepCount: PERMISSION_STEPS.length,
          })}
        </SecondaryText>
        {requestButton}
      </>
    );
  }

  const canRequest = !isBlockedStatus(status);
  return (
    <>
      {canRequest && requestButton}
      <AppButton
        mode={canRequest ? 'tonal' : 'filled'}
        label={t('common.openSettings')}
        onPress={() => openSettings('app')}
      />
      {step.denialPolicy === 'warn' && (
        <AppButton
          mode="text"
          label={t('permissions.phoneDenied.skip')}
          onPress={onSkip}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { textAlign: 'center' },
});
