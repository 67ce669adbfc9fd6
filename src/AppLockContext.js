import { createContext } from 'react';

/** Provided by `AppLockGate`; read through `useIsLocked`. */
const AppLockContext = createContext(false);

export default AppLockContext;
