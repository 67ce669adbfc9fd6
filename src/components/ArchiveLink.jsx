import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import useInboxState from '../hooks/useInboxState';
import useOpenFromInbox from '../hooks/useOpenFromInbox';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme';
import AppIcon from './AppIcon';
import SecondaryText from './SecondaryText';

function countArchived({ conversations }) {
  return conversations.filter(({ isArchived }) => isArchived).length;
}

/** Opens the archive. Renders nothing while no conversation is archived. */
export default function ArchiveLink() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openFromInbox = useOpenFromInbox();
  const count = useInboxState(countArchived);
  if (count === 0) {
    return null;
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={t('archive.open', { count })}
      onPress={() => openFromInbox('Archive')}
      style={styles.button}>
      <View style={styles.content}>
        <AppIcon name="archive-outline" color={colors.onSurfaceVariant} />
        <SecondaryText variant="labelLarge" style={styles.title}>
          {t('archive.title')}
        </SecondaryText>
        <SecondaryText variant="labelLarge">{count}</SecondaryText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card, marginBottom: 4 },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 23,
    paddingStart: 23,
    paddingEnd: 18,
  },
  title: { flex: 1 },
});
