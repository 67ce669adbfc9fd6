import {
  authenticateAsync,
  cancelAuthenticate,
} from 'expo-local-authentication';
import { createScreenLockService } from '../../src/platform/screenLock';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

test('authenticates after a destroyed activity left its prompt unanswered', async () => {
  let isPromptPending = true;
  cancelAuthenticate.mockImplementation(async () => {
    isPromptPending = false;
  });
  authenticateAsync.mockImplementation(async () =>
    isPromptPending
      ? { success: false, error: 'app_cancel' }
      : { success: true },
  );

  expect(await createScreenLockService().authenticateUser('Unlock')).toBe(true);
});
