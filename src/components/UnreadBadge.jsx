import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

const MAX_SHOWN_COUNT = 99;

/** A `count` of 0 draws the dot of a conversation that was marked as unread. */
export default function UnreadBadge({ count }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasCount = count > 0;
  return (
    <View
      role="img"
      aria-label={
        hasCount ? t('inbox.unreadCount', { count }) : t('inbox.markedUnread')
      }
      style={[
        hasCount ? styles.badge : styles.dot,
        { backgroundColor: colors.primary },
      ]}>
      {hasCount && (
        <Text
          variant="labelMedium"
          style={[styles.count, { color: colors.onPrimary }]}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, borderRadius: 20, paddingHorizontal: 6 },
  count: { lineHeight: 20, textAlign: 'center' },
  dot: { width: 12, height: 12, borderRadius: 6, marginHorizontal: 4 },
});
