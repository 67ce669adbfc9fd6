import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useServices from '../hooks/useServices';

/** Most lists load sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

/** Fills the place of a list that is loading. */
export default function ListSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const [isShown, setIsShown] = useState(false);
  useEffect(
    () => clock.startTimer(() => setIsShown(true), SPINNER_DELAY_MS),
    [clock],
  );
  return (
    <View style={styles.container}>
      {isShown && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.primary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
