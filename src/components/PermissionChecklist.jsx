import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { PERMISSION_STEPS } from '../utils/permissionSteps';
import PermissionCard from './PermissionCard';
import SecondaryText from './SecondaryText';

/** The disclosure, and the answered, current and remaining permissions. */
export default function PermissionChecklist({ currentStep, statuses }) {
  const { t } = useTranslation();
  const stepIndex = currentStep
    ? PERMISSION_STEPS.indexOf(currentStep)
    : PERMISSION_STEPS.length;
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, paddingHorizontal: 4 },
  disclosure: { marginTop: -4, marginBottom: 4, paddingHorizontal: 4 },
});
