import KeepReadyScreen from './KeepReadyScreen';
import LinkedDevicesScreen from './LinkedDevicesScreen';
import PermissionsScreen from './PermissionsScreen';
import ShowCodeScreen from './ShowCodeScreen';

export const screens = {
  KeepReady: KeepReadyScreen,
  LinkedDevices: LinkedDevicesScreen,
  Permissions: PermissionsScreen,
  ShowCode: ShowCodeScreen,
};
