import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** @param {import('../types/ServiceTypes').QrScannerProps} props */
export default function QrScanner({ onScan, onError }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={barcode => onScan(barcode.data)}
      onMountError={onError}
    />
  );
}
