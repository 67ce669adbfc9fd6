import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** @param {{ steps: string[] }} props */
export default function NumberedSteps({ steps }) {
  const { colors } = useTheme();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View
            style={[
              styles.badge,
              { backgroundColor: colors.primaryContainer },
            ]}>
            <Text
              variant="titleMedium"
              style={{ color: colors.onPrimaryContainer }}>
              {index + 1}
            </Text>
          </View>
          <Text variant="bodyLarge" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
