import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createScreenLockService } from '../../src/platform/screenLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const screenLock = createScreenLockService();

/** Returns an object whose `isHidden` follows the calls that work on this platform. */
function trackPreview() {
  const preview = { isHidden: false };
  const [hidePreview, showPreview] = Platform.select({
    android: [
      ScreenCapture.preventScreenCaptureAsync,
      ScreenCapture.allowScreenCaptureAsync,
    ],
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
  });
  hidePreview.mockImplementation(async () => {
    preview.isHidden = true;
  });
  showPreview.mockImplementation(async () => {
    preview.isHidden = false;
  });
  return preview;
}

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])(
  'with the security level %s, isAvailable is %p',
  async (levelName, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

    expect(await screenLock.isAvailable()).toBe(expected);
  },
);

test.each([true, false])('returns the prompt result %p', async success => {
  authenticateAsync.mockResolvedValue({ success });

  expect(await screenLock.authenticateUser('Unlock')).toBe(success);
});

test.each([true, false])(
  'applies the later of two overlapping calls, with isHidden %p',
  async isHidden => {
    const preview = trackPreview();

    await Promise.all([
      screenLock.setAppSwitcherHidden(!isHidden),
      screenLock.setAppSwitcherHidden(isHidden),
    ]);

    expect(preview.isHidden).toBe(isHidden);
  },
);
