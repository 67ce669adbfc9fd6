import * as SecureStore from 'expo-secure-store';
import { createSecureStorageService } from '../../src/platform/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores an entry that is readable on a locked phone and never leaves it', async () => {
  await createSecureStorageService().setItem('name', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('rejects a failed read instead of reporting a missing entry', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('keychain is locked'));

  await expect(createSecureStorageService().getItem('name')).rejects.toThrow(
    'keychain is locked',
  );
});
