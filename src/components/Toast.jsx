import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { MAX_CONTENT_WIDTH, RADIUS } from '../theme';
import { SECOND_MS } from '../utils/durations';
import AppButton from './AppButton';

const BASE_DURATION_MS = 3 * SECOND_MS;
const DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 8 * SECOND_MS;

function getDurationMs({ text, onAction }) {
  return onAction
    ? ACTION_DURATION_MS
    : BASE_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS;
}

export default function Toast({ toast, onHide }) {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeoutId = setTimeout(onHide, getDurationMs(toast));
    return () => clearTimeout(timeoutId);
  }, [toast, onHide]);

  function handleAction() {
    onHide();
    toast.onAction();
  }

  return (
    <View
      style={[
        styles.toast,
        toast.onAction ? styles.snackbar : styles.pill,
        { backgroundColor: colors.inverseSurface },
      ]}>
      <Text
        variant="bodyMedium"
        style={[styles.text, { color: colors.inverseOnSurface }]}>
        {toast.text}
      </Text>
      {toast.onAction && (
        <AppButton
          mode="text"
          label={toast.actionLabel}
          color={colors.inversePrimary}
          onPress={handleAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
  },
  snackbar: { width: '100%', borderRadius: RADIUS.card, paddingHorizontal: 4 },
  pill: {
    borderRadius: RADIUS.sheet,
    paddingHorizontal: 10,
    pointerEvents: 'none',
  },
  text: { flexGrow: 1, flexShrink: 1, padding: 14 },
});
