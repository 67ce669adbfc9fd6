import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEmitter } from '../../src/utils/emitter';

/** A `QrScanner` component, and controls for what it decodes while mounted. */
export function createFakeCamera() {
  const scanEmitter = createEmitter();
  const errorEmitter = createEmitter();

  function QrScanner({ onScan, onError }) {
    useEffect(() => scanEmitter.subscribe(onScan), [onScan]);
    useEffect(() => errorEmitter.subscribe(onError), [onError]);
    return <View testID="qr-scanner" style={styles.preview} />;
  }

  return {
    QrScanner,

    scanText: scanEmitter.emit,
    emitError: () => errorEmitter.emit(),
  };
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: '#2B2F38' },
});
