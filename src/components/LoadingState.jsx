import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import SecondaryText from './SecondaryText';

/** A centred spinner with an optional `text` under it. */
export default function LoadingState({ text }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t('common.loading')}
      />
      {text && (
        <SecondaryText variant="bodyLarge" style={styles.text}>
          {text}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 24,
  },
  text: { textAlign: 'center' },
});
