import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import AppButton from '../components/AppButton';
import LoadingState from '../components/LoadingState';
import PermissionCard from '../components/PermissionCard';
import PermissionDenial from '../components/PermissionDenial';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SecondaryText from '../components/SecondaryText';
import useAction from '../hooks/useAction';
import useOpenSettings from '../hooks/useOpenSettings';
import usePermissionSteps from '../hooks/usePermissionSteps';
import useSetupBack from '../hooks/useSetupBack';
import useSharer from '../hooks/useSharer';
import { isBlockedStatus, PERMISSION_STEPS } from '../utils/permissionSteps';

export default function PermissionsScreen({ navigation }) {
  const { t } = useTranslation();
  const sharer = useSharer();
  const runAction = useAction();
  const openSettings = useOpenSettings();
  const goBack = useSetupBack();
  const { statuses, currentStep, isRequesting, requestStep, skipStep } =
    usePermissionSteps(showCode);
  const header = (
    <ScreenHeader title={t('permissions.title')} onBack={goBack} />
  );

  async function showCode() {
    await sharer.refreshPhoneStatus();
    navigation.reset({
      index: 1,
      routes: [{ name: 'LinkedDevices' }, { name: 'ShowCode' }],
    });
  }

  if (!statuses) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }

  const status = statuses[currentStep?.name];
  const nextButton = currentStep ? (
    <AppButton
      label={t(`permissions.steps.${currentStep.name}.action`)}
      isLoading={isRequesting}
      onPress={requestStep}
    />
  ) : (
    <AppButton
      label={t('permissions.continue')}
      onPress={() => runAction(showCode)}
    />
  );

  if (
    currentStep &&
    currentStep.denialPolicy !== 'skip' &&
    status !== 'undetermined'
  ) {
    return (
      <Screen
        isScrollable
        header={header}
        footer={
          <>
            {isBlockedStatus(status) ? (
              <AppButton
                label={t('common.openSettings')}
                onPress={() => openSettings('app')}
              />
            ) : (
              <>
                {nextButton}
                <AppButton
                  mode="tonal"
                  label={t('common.openSettings')}
                  onPress={() => openSettings('app')}
                />
              </>
            )}
            {currentStep.denialPolicy === 'warn' && (
              <AppButton
                mode="text"
                label={t('permissions.phoneDenied.skip')}
                onPress={skipStep}
              />
            )}
          </>
        }>
        <PermissionDenial step={currentStep} status={status} />
      </Screen>
    );
  }

  const stepCount = PERMISSION_STEPS.length;
  const stepIndex = currentStep
    ? PERMISSION_STEPS.indexOf(currentStep)
    : stepCount;
  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <>
          {currentStep && (
            <SecondaryText
              variant="bodySmall"
              aria-live="polite"
              style={styles.progress}>
              {t('permissions.progress', {
                stepNumber: stepIndex + 1,
                stepCount,
              })}
            </SecondaryText>
          )}
          {nextButton}
        </>
      }>
      <Text
        role="heading"
        aria-level={2}
        variant="headlineSmall"
        style={styles.heading}>
        {t('permissions.heading')}
      </Text>
      <SecondaryText style={styles.disclosure}>
        {t('permissions.disclosure')}
      </SecondaryText>
      <PermissionCard
        steps={PERMISSION_STEPS.slice(0, stepIndex)}
        statuses={statuses}
      />
      {currentStep && <PermissionCard steps={[currentStep]} isCurrent />}
      <PermissionCard steps={PERMISSION_STEPS.slice(stepIndex + 1)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, paddingHorizontal: 4 },
  disclosure: { marginTop: -4, marginBottom: 4, paddingHorizontal: 4 },
  progress: { textAlign: 'center' },
});
