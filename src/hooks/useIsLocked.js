import { useContext } from 'react';
import AppLockContext from '../AppLockContext';

/** Returns true while the app lock covers the screens, which stay mounted. */
export default function useIsLocked() {
  return useContext(AppLockContext);
}
