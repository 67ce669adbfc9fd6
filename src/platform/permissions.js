import { Camera } from 'expo-camera';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { AndroidPermissionsModule } from '../../modules/sms';

const ANDROID_15_API_LEVEL = 35;
const SMS_PERMISSION_NAMES = ['receiveSms', 'sendSms'];

function createAndroidAccessor(permission) {
  return {
    getResponse: () => AndroidPermissionsModule.getPermission(permission),
    showPrompt: () => AndroidPermissionsModule.requestPermission(permission),
  };
}

async function getNotificationResponse() {
  const response = await Notifications.getPermissionsAsync();
  // From Android 13, expo-notifications reports `denied` before the first prompt.
  return Platform.OS === 'android' && !response.granted && response.canAskAgain
    ? AndroidPermissionsModule.getPermission(
        'android.permission.POST_NOTIFICATIONS',
      )
    : response;
}

/** Both functions of an accessor resolve with Expo's `PermissionResponse`. */
const ACCESSORS = {
  camera: {
    getResponse: () => Camera.getCameraPermissionsAsync(),
    showPrompt: () => Camera.requestCameraPermissionsAsync(),
  },
  notifications: {
    getResponse: getNotificationResponse,
    showPrompt: () => Notifications.requestPermissionsAsync(),
  },
  ...(Platform.OS === 'android' && {
    receiveSms: createAndroidAccessor('android.permission.RECEIVE_SMS'),
    sendSms: createAndroidAccessor('android.permission.SEND_SMS'),
    phoneState: createAndroidAccessor('android.permission.READ_PHONE_STATE'),
    contacts: createAndroidAccessor('android.permission.READ_CONTACTS'),
  }),
};

/** No API reports the restriction, so it is inferred from the install source. */
async function isRestricted(name) {
  return (
    SMS_PERMISSION_NAMES.includes(name) &&
    Platform.Version >= ANDROID_15_API_LEVEL &&
    (await AndroidPermissionsModule.isSideloaded())
  );
}

async function convertResponse(name, { granted, status, canAskAgain }) {
  if (granted && status === 'granted') {
    return 'granted';
  }
  // Notifications that are switched off in the system settings are both
  // `granted` and `denied`, and no prompt can switch them on.
  if (canAskAgain && !granted) {
    return status;
  }
  return (await isRestricted(name)) ? 'restricted' : 'blocked';
}

/** @returns {import('../types/ServiceTypes').PermissionService} */
export function createPermissionService() {
  return {
    async getStatus(name) {
      return name in ACCESSORS
        ? convertResponse(name, await ACCESSORS[name].getResponse())
        : 'unavailable';
    },
    async requestPermission(name) {
      return name in ACCESSORS
        ? convertResponse(name, await ACCESSORS[name].showPrompt())
        : 'unavailable';
    },
  };
}
