import { Mutex } from 'async-mutex';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

async function isAvailable() {
  const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
  return securityLevel !== LocalAuthentication.SecurityLevel.NONE;
}

async function authenticateUser(promptMessage) {
  // The library refuses every prompt while an earlier one is unanswered. One
  // whose activity was destroyed stays so for as long as the process lives.
  if (Platform.OS === 'android') {
    await LocalAuthentication.cancelAuthenticate();
  }
  const result = await LocalAuthentication.authenticateAsync({ promptMessage });
  return result.success;
}

function setPreviewBlurred(isBlurred) {
  return isBlurred
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android's FLAG_SECURE blanks the preview and also blocks screenshots. */
async function setWindowSecure(isSecure) {
  // The library skips a repeated `prevent` call, but the foreground service
  // keeps JavaScript alive across activities and each new window needs the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isSecure) {
    await ScreenCapture.preventScreenCaptureAsync();
  }
}

/** @returns {import('../types/ServiceTypes').ScreenLockService} */
export function createScreenLockService() {
  const mutex = new Mutex();
  const setHidden = Platform.OS === 'ios' ? setPreviewBlurred : setWindowSecure;
  return {
    isAvailable,
    authenticateUser,
    setAppSwitcherHidden: isHidden =>
      mutex.runExclusive(() => setHidden(isHidden)),
  };
}
