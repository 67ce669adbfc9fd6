import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContext from '../ToastContext';
import KeyboardAvoider from './KeyboardAvoider';
import Toast from './Toast';

/** The height of a FAB and its bottom margin. */
const MIN_CLEARANCE = 72;

/** Shows one toast at a time, above the keyboard and any bottom bar. */
export default function ToastHost({ children }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [barHeights, setBarHeights] = useState(() => new Map());
  const controls = useMemo(
    () => ({
      showToast: (text, action) => setToast({ text, ...action }),
      hideToast: () => setToast(null),
      setBarHeight: (barId, height) =>
        setBarHeights(heights => new Map(heights).set(barId, height)),
      removeBar: barId =>
        setBarHeights(heights => {
          const remainingHeights = new Map(heights);
          remainingHeights.delete(barId);
          return remainingHeights;
        }),
    }),
    [],
  );
  const clearance = Math.max(MIN_CLEARANCE, ...barHeights.values());

  return (
    <ToastContext value={controls}>
      {children}
      <KeyboardAvoider style={[StyleSheet.absoluteFill, styles.layer]}>
        <View
          role="status"
          style={[styles.region, { marginBottom: insets.bottom + clearance }]}>
          {toast && <Toast toast={toast} onHide={controls.hideToast} />}
        </View>
      </KeyboardAvoider>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  region: { alignItems: 'center', padding: 12, pointerEvents: 'box-none' },
});
