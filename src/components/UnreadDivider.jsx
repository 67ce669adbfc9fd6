import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

export default function UnreadDivider() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ruleStyle = [styles.rule, { backgroundColor: colors.primary }];
  return (
    <View style={styles.divider}>
      <View style={ruleStyle} />
      <Text variant="labelMedium" style={{ color: colors.primary }}>
        {t('conversation.unreadDivider')}
      </Text>
      <View style={ruleStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingBottom: 12,
  },
  rule: { flex: 1, height: 1, opacity: 0.4 },
});
