import { createNativeStackNavigator } from '@react-navigation/native-stack';
import useIsMotionReduced from '../hooks/useIsMotionReduced';
import useReceiverPreload from '../hooks/useReceiverPreload';
import useReceiverState from '../hooks/useReceiverState';
import useRoleScreens from '../hooks/useRoleScreens';
import useRuntimeState from '../hooks/useRuntimeState';
import useServices from '../hooks/useServices';
import useSharer from '../hooks/useSharer';
import useSharerState from '../hooks/useSharerState';
import AboutScreen from '../screens/AboutScreen';
import LinkBrokenScreen from '../screens/LinkBrokenScreen';
import LinkCheckScreen from '../screens/LinkCheckScreen';
import LinkPasteScreen from '../screens/LinkPasteScreen';
import LinkScanScreen from '../screens/LinkScanScreen';
import RoleChoiceScreen from '../screens/RoleChoiceScreen';

const Stack = createNativeStackNavigator();

const COMMON_SCREENS = {
  About: AboutScreen,
  LinkBroken: LinkBrokenScreen,
  LinkCheck: LinkCheckScreen,
  LinkPaste: LinkPasteScreen,
  LinkScan: LinkScanScreen,
  RoleChoice: RoleChoiceScreen,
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
  const status = useRuntimeState(state => state.status);
  const sharer = useSharer();
  const linkStatus = useReceiverState(state => state.link.status);
  if (status === 'role_deferred') {
    return 'link_none';
  }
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
  const { Layout, screens } = useRoleScreens(stage);
  useReceiverPreload();

  return (
    <Stack.Navigator
      layout={Layout && (layoutProps => <Layout {...layoutProps} />)}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}>
      {getRouteNames({ stage, platform, hasDevices }).map(name => (
        <Stack.Screen
          key={name}
          name={name}
          navigationKey={stage}
          component={screens[name] ?? COMMON_SCREENS[name]}
        />
      ))}
    </Stack.Navigator>
  );
}
