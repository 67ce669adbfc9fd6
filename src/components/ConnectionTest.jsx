import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import useAction from '../hooks/useAction';
import useReachability from '../hooks/useReachability';
import useReceiver from '../hooks/useReceiver';
import AppButton from './AppButton';

const COLOR_BY_STEP = {
  running: 'onSurfaceVariant',
  deviceOffline: 'onSurfaceVariant',
  answered: 'success',
  unanswered: 'error',
};

function getShownStep(testStep, reachability) {
  if (reachability === 'unknown') {
    return 'deviceOffline';
  }
  const isOutdated = testStep === 'unanswered' && reachability !== 'offline';
  return isOutdated ? undefined : testStep;
}

/** The "Test connection" button and its result. */
export default function ConnectionTest() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const receiver = useReceiver();
  const runAction = useAction();
  const reachability = useReachability();
  const isOffline = reachability === 'unknown';
  const [testState, setTestState] = useState(null);
  const step = getShownStep(testState?.step, reachability);

  async function runTest() {
    setTestState({ step: 'running' });
    const hasResult = await runAction(async () => {
      const roundTripMs = await receiver.testConnection();
      setTestState(
        roundTripMs === null
          ? { step: 'unanswered' }
          : { step: 'answered', roundTripMs: Math.round(roundTripMs) },
      );
    });
    if (!hasResult) {
      setTestState(null);
    }
  }

  return (
    <View style={styles.container}>
      <AppButton
        mode="tonal"
        icon="swap-vertical"
        label={t('simPhone.test.action')}
        isDisabled={isOffline}
        isLoading={step === 'running'}
        onPress={runTest}
      />
      <View aria-live="polite" style={styles.result}>
        {step && (
          <Text
            variant="bodyMedium"
            style={[styles.text, { color: colors[COLOR_BY_STEP[step]] }]}>
            {t(`simPhone.test.${step}`, {
              roundTripMs: testState?.roundTripMs,
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8 },
  result: { minHeight: 20 },
  text: { textAlign: 'center' },
});
