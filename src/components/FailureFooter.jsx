import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import AppButton from './AppButton';
import AppIcon from './AppIcon';
import SecondaryText from './SecondaryText';

/** Why `message` failed, what to do about it, and Retry. */
export default function FailureFooter({ message, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { failureReason } = message;
  return (
    <View style={styles.footer}>
      <View style={styles.lines}>
        <View style={styles.reason}>
          <AppIcon
            name="alert-circle"
            label={t('message.status.failed')}
            size={16}
            color={colors.error}
          />
          <Text
            variant="labelMedium"
            style={[styles.title, { color: colors.error }]}>
            {t(`failure.${failureReason}.title`)}
          </Text>
        </View>
        <SecondaryText variant="bodySmall" style={styles.hint}>
          {t(`failure.${failureReason}.hint`)}
        </SecondaryText>
      </View>
      <AppButton
        mode="text"
        label={t('message.retry')}
        onPress={() => onRetry(message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingStart: 32,
    paddingVertical: 4,
  },
  lines: { flexShrink: 1, alignItems: 'flex-end' },
  reason: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  title: { flexShrink: 1 },
  // The native renderers mirror "right" in a right-to-left layout.
  hint: { textAlign: Platform.select({ web: 'end', default: 'right' }) },
});
