import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import useCountdown from '../hooks/useCountdown';
import { formatCountdown } from '../i18n/formatTime';
import AppButton from './AppButton';
import AppIcon from './AppIcon';

const WARNING_SECOND_COUNT = 60;

export default function CodeCountdown({ expiresAtMonotonicMs, onRefresh }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const secondCount = useCountdown(expiresAtMonotonicMs);
  const color =
    secondCount < WARNING_SECOND_COUNT ? colors.error : colors.onSurface;
  return (
    <View style={styles.row}>
      <AppIcon name="timer-outline" size={20} color={color} />
      <Text role="timer" variant="bodyMedium" style={[styles.time, { color }]}>
        {t('showCode.expiresIn', { time: formatCountdown(secondCount) })}
      </Text>
      <AppButton
        mode="text"
        icon="refresh"
        label={t('showCode.refresh')}
        onPress={onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginVertical: -6,
    paddingStart: 12,
  },
  time: { fontVariant: ['tabular-nums'] },
});
