import { useTranslation } from 'react-i18next';
import AppButton from '../components/AppButton';
import LoadingState from '../components/LoadingState';
import PermissionActions from '../components/PermissionActions';
import PermissionChecklist from '../components/PermissionChecklist';
import PermissionDenial from '../components/PermissionDenial';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import useAction from '../hooks/useAction';
import usePermissionSteps from '../hooks/usePermissionSteps';
import useSetupBack from '../hooks/useSetupBack';
import useSharer from '../hooks/useSharer';
import { isDenialShown } from '../utils/permissionSteps';

export default function PermissionsScreen({ navigation }) {
  const { t } = useTranslation();
  const sharer = useSharer();
  const runAction = useAction();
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
  const footer = currentStep ? (
    <PermissionActions
      step={currentStep}
      status={status}
      isRequesting={isRequesting}
      onRequest={requestStep}
      onSkip={skipStep}
    />
  ) : (
    <AppButton
      label={t('permissions.continue')}
      onPress={() => runAction(showCode)}
    />
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      {currentStep && isDenialShown(currentStep, status) ? (
        <PermissionDenial step={currentStep} status={status} />
      ) : (
        <PermissionChecklist currentStep={currentStep} statuses={statuses} />
      )}
    </Screen>
  );
}
