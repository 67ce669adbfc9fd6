import { fireEvent, render, screen } from '@testing-library/react-native';
import QrScanner from '../../src/platform/QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test('reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'ABCD' });

  expect(onScan).toHaveBeenCalledWith('ABCD');
});

test('reports a camera that cannot start', () => {
  const onError = jest.fn();
  render(<QrScanner onScan={jest.fn()} onError={onError} />);

  fireEvent(screen.root, 'mountError');

  expect(onError).toHaveBeenCalledTimes(1);
});
