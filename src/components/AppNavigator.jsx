import { createNativeStackNavigator } from '@react-navigation/native-stack';
import useIsMotionReduced from '../hooks/useIsMotionReduced';
import useReceiverState from '../hooks/useReceiverState';
import useServices from '../hooks/useServices';
import useSharer from '../hooks/useSharer';
import useSharerState from '../hooks/useSharerState';
import AboutScreen from '../screens/AboutScreen';
import ArchiveScreen from '../screens/ArchiveScreen';
import ComposeScreen from '../screens/ComposeScreen';
import ConversationScreen from '../screens/ConversationScreen';
import InboxScreen from '../screens/InboxScreen';
import KeepReadyScreen from '../screens/KeepReadyScreen';
import LinkBrokenScreen from '../screens/LinkBrokenScreen';
import LinkCheckScreen from '../screens/LinkCheckScreen';
import LinkedDevicesScreen from '../screens/LinkedDevicesScreen';
import LinkPasteScreen from '../screens/LinkPasteScreen';
import LinkScanScreen from '../screens/LinkScanScreen';
import PermissionsScreen from '../screens/PermissionsScreen';
import RoleChoiceScreen from '../screens/RoleChoiceScreen';
import SearchScreen from '../screens/SearchScreen';
import SettingsScreen from '../screens/SettingsScreen';
import ShowCodeScreen from '../screens/ShowCodeScreen';
import SimPhoneScreen from '../screens/SimPhoneScreen';
import InboxLayout from './InboxLayout';

const Stack = createNativeStackNavigator();

const SCREENS = {
  About: AboutScreen,
  Archive: ArchiveScreen,
  Compose: ComposeScreen,
  Conversation: ConversationScreen,
  Inbox: InboxScreen,
  KeepReady: KeepReadyScreen,
  LinkBroken: LinkBrokenScreen,
  LinkCheck: LinkCheckScreen,
  LinkedDevices: LinkedDevicesScreen,
  LinkPaste: LinkPasteScreen,
  LinkScan: LinkScanScreen,
  Permissions: PermissionsScreen,
  RoleChoice: RoleChoiceScreen,
  Search: SearchScreen,
  Settings: SettingsScreen,
  ShowCode: ShowCodeScreen,
  SimPhone: SimPhoneScreen,
};

/** Returns the routes that exist in `stage`. The stack opens on the first. */
function getRouteNames({ stage, platform, hasDevices }) {
  switch (stage) {
    case 'sharer':
      return [
        ...(hasDevices
          ? ['LinkedDevices', 'Permissions']
          : ['Permissions', 'LinkedDevices']),
        'ShowCode',
        'KeepReady',
        'Settings',
        'About',
      ];
    case 'link_none':
      return platform === 'web'
        ? ['LinkPaste', 'LinkScan', 'About']
        : ['LinkScan', 'LinkPaste'];
    case 'link_pending':
      return ['LinkCheck'];
    case 'link_broken':
      return ['LinkBroken'];
    case 'link_active':
      return [
        'Inbox',
        'Conversation',
        'Compose',
        'Search',
        'Archive',
        'SimPhone',
        'Settings',
        'About',
      ];
    default:
      return ['RoleChoice', 'About'];
  }
}

function useStage() {
  const sharer = useSharer();
  const linkStatus = useReceiverState(state => state.link.status);
  if (sharer) {
    return 'sharer';
  }
  return linkStatus ? `link_${linkStatus}` : 'role_choice';
}

/** The app's one stack. A change of role or link status replaces all its routes. */
export default function AppNavigator() {
  const stage = useStage();
  const { platform } = useServices().device;
  const hasDevices = useSharerState(state => state.devices.length > 0);
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack.Navigator
      layout={layoutProps => <InboxLayout {...layoutProps} />}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}>
      {getRouteNames({ stage, platform, hasDevices }).map(name => (
        <Stack.Screen
          key={name}
          name={name}
          navigationKey={stage}
          component={SCREENS[name]}
        />
      ))}
    </Stack.Navigator>
  );
}
