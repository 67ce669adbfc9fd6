import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PERMISSION_STEPS } from '../utils/permissionSteps';
import PermissionCard from './PermissionCard';
import SecondaryText from './SecondaryText';
import Subheading from './Subheading';

/** In a shorter window, scaled by font size, answered steps would push the current one out of view. */
const MIN_FULL_LIST_HEIGHT = 720;

/** The disclosure, and the answered, current and remaining permissions. */
export default function PermissionChecklist({ currentStep, statuses }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const stepIndex = currentStep
    ? PERMISSION_STEPS.indexOf(currentStep)
    : PERMISSION_STEPS.length;
  return (
    <>
      <Subheading variant="headlineSmall" style={styles.heading}>
        {t('permissions.heading')}
      </Subheading>
      <SecondaryText style={styles.disclosure}>
        {t('permissions.disclosure')}
      </SecondaryText>
      <PermissionCard
        steps={PERMISSION_STEPS.slice(0, stepIndex)}
        statuses={statuses}
        isCompact={height / fontScale < MIN_FULL_LIST_HEIGHT}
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
