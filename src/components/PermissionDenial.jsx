import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isBlockedStatus } from '../utils/permissionSteps';
import EmptyState from './EmptyState';
import NumberedSteps from './NumberedSteps';
import TonalCard from './TonalCard';

/** Explains what a denied `step` prevents, and how to allow it in `status`. */
export default function PermissionDenial({ step, status }) {
  const { t } = useTranslation();
  const isSmsStep = step.denialPolicy === 'block';
  const groupKey = isSmsStep
    ? 'permissions.smsDenied'
    : 'permissions.phoneDenied';
  const instructions = [
    t('permissions.openSettingsStep'),
    ...(status === 'restricted' ? [t('permissions.restrictedStep')] : []),
    t(`${groupKey}.allowStep`),
    t('permissions.returnStep'),
  ];
  return (
    <View aria-live="polite" style={styles.container}>
      <EmptyState
        icon={isSmsStep ? 'message-alert-outline' : 'sim-alert-outline'}
        tone={isSmsStep ? 'error' : 'warning'}
        title={t(`${groupKey}.title`)}
        body={t(
          status === 'restricted'
            ? 'permissions.restrictedBody'
            : `${groupKey}.body`,
        )}
        style={styles.explanation}
      />
      {isBlockedStatus(status) && (
        <TonalCard style={styles.instructions}>
          <NumberedSteps steps={instructions} />
        </TonalCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  explanation: { flexGrow: 0 },
  instructions: { padding: 16 },
});
