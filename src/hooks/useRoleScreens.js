import {
  Layout,
  screens as messagingScreens,
} from '../screens/messagingScreens';
import { screens as sharerScreens } from '../screens/sharerScreens';

const ROLE_SCREENS = {
  Layout,
  screens: { ...messagingScreens, ...sharerScreens },
};

/** Returns the screens of the sharer and the linked receiver by route name, and the stack's layout. */
export default function useRoleScreens() {
  return ROLE_SCREENS;
}
