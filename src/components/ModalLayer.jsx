import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Shows `children` over every screen. Hardware back calls `onClose`. */
export default function ModalLayer({ label, onClose, children }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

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
