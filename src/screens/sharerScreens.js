import KeepReadyScreen from './KeepReadyScreen';
import LinkedDevicesScreen from './LinkedDevicesScreen';
import PermissionsScreen from './PermissionsScreen';
import SettingsScreen from './SettingsScreen';
import ShowCodeScreen from './ShowCodeScreen';

export const screens = {
  KeepReady: KeepReadyScreen,
  LinkedDevices: LinkedDevicesScreen,
  Permissions: PermissionsScreen,
  Settings: SettingsScreen,
  ShowCode: ShowCodeScreen,
};
