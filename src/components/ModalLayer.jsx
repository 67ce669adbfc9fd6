import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import useHardwareBack from '../hooks/useHardwareBack';

/** Shows `children` over every screen. Hardware back calls `onClose`. */
export default function ModalLayer({ label, onClose, children }) {
  useHardwareBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        aria-live="polite"
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
