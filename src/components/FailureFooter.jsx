import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import AppButton from './AppButton';
import AppIcon from './AppIcon';
import SecondaryText from './SecondaryText';

/** Why `message` failed, Retry, and what to do before it. */
export default function FailureFooter({ message, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { failureReason } = message;
  return (
    <>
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
        <AppButton
          mode="text"
          label={t('message.retry')}
          onPress={() => onRetry(message)}
          style={styles.retry}
        />
      </View>
      <SecondaryText variant="bodySmall" style={styles.hint}>
        {t(`failure.${failureReason}.hint`)}
      </SecondaryText>
    </>
  );
}

const styles = StyleSheet.create({
  // The hint starts under the padding of Retry, which stays on top for taps.
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    marginTop: -6,
    marginBottom: -12,
    zIndex: 1,
  },
  title: { flexShrink: 1 },
  retry: { maxWidth: '50%', marginEnd: -6 },
  hint: {
    paddingStart: 48,
    paddingEnd: 6,
    paddingBottom: 8,
    // The native renderers mirror "right" in a right-to-left layout.
    textAlign: Platform.select({ web: 'end', default: 'right' }),
  },
});
