import { getRoleChunk } from '../runtime/roleLoader.web';

const NO_SCREENS = { screens: {} };

/** Returns the screens of `stage`. The runtime has loaded them with the role. */
export default function useRoleScreens(stage) {
  switch (stage) {
    case 'link_active':
      return getRoleChunk().messagingScreens;
    case 'sharer':
      return getRoleChunk().sharerScreens;
    default:
      return NO_SCREENS;
  }
}
