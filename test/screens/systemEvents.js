import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Sends the app to the background and brings it back. */
export function reopenApp(device) {
  act(() => device.fakes.visibility.setVisible(false));
  act(() => device.fakes.visibility.setVisible(true));
}

/** Restarts `device` with only its storage key left in the keystore. */
export async function removeLinkKeys(device) {
  const { secureStorage } = device.fakes;
  await device.killProcess();
  const { storageKey, ...linkKeys } = secureStorage.dumpItems();
  await Promise.all(Object.keys(linkKeys).map(secureStorage.removeItem));
  await device.restartProcess();
}
