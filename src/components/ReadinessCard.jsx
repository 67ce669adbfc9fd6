import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import useOpenSettings from '../hooks/useOpenSettings';
import useSharerState from '../hooks/useSharerState';
import AppButton from './AppButton';
import AppIcon from './AppIcon';
import IconTile from './IconTile';
import ListRow from './ListRow';
import TonalCard from './TonalCard';

/**
 * One item of "Keep this phone ready".
 *
 * @param {object} props
 * @param {string} props.name The item's key under `keepReady.items`.
 * @param {import('../types/ModelTypes').PhoneIssue} [props.issue] Set when Android reports the item's status.
 * @param {import('../types/ServiceTypes').SettingsPage} [props.settingsPage]
 */
export default function ReadinessCard({ name, icon, issue, settingsPage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openSettings = useOpenSettings();
  const hasIssue = useSharerState(state => state.issues.includes(issue));
  const isDone = Boolean(issue) && !hasIssue;
  const itemKey = `keepReady.items.${name}`;
  return (
    <TonalCard>
      <ListRow
        leading={
          <IconTile icon={icon} tone={hasIssue ? 'warning' : 'primary'} />
        }
        title={t(`${itemKey}.title`)}
        description={t(isDone ? `${itemKey}.done` : `${itemKey}.advice`)}
        trailing={
          isDone && (
            <AppIcon
              name="check-circle"
              color={colors.success}
              label={t('keepReady.done')}
            />
          )
        }
        style={!isDone && styles.openRow}>
        {settingsPage && !isDone && (
          <AppButton
            mode={hasIssue ? 'filled' : 'tonal'}
            label={t(`${itemKey}.action`)}
            onPress={() => openSettings(settingsPage)}
            style={styles.action}
          />
        )}
      </ListRow>
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  openRow: { alignItems: 'flex-start', paddingVertical: 16 },
  action: { alignSelf: 'flex-start', marginTop: 12 },
});
