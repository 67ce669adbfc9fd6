import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppIcon from './AppIcon';
import ListRow from './ListRow';
import TonalCard from './TonalCard';

/**
 * Lists `steps` of `PERMISSION_STEPS`.
 *
 * @param {object} props
 * @param {object} [props.statuses] Adds each step's outcome.
 * @param {boolean} [props.isCompact] Leaves out each step's reason.
 */
export default function PermissionCard({
  steps,
  statuses,
  isCurrent = false,
  isCompact = false,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (steps.length === 0) {
    return null;
  }

  function renderOutcome(status) {
    return status === 'granted' ? (
      <AppIcon
        name="check-circle"
        color={colors.success}
        label={t('permissions.allowed')}
      />
    ) : (
      <AppIcon
        name="minus-circle-outline"
        color={colors.outline}
        label={t('permissions.notAllowed')}
      />
    );
  }

  return (
    <TonalCard
      style={[
        styles.card,
        isCurrent && { backgroundColor: colors.primaryContainer },
      ]}>
      {steps.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`permissions.steps.${name}.title`)}
          description={!isCompact && t(`permissions.steps.${name}.reason`)}
          color={isCurrent ? colors.onPrimaryContainer : undefined}
          trailing={statuses && renderOutcome(statuses[name])}
          style={styles.row}
        />
      ))}
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 5 },
  row: { gap: 12, paddingHorizontal: 14, paddingVertical: 9 },
});
