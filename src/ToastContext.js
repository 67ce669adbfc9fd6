import { createContext } from 'react';

/** Provided by `ToastHost`; read through `useToast` and `useToastClearance`. */
const ToastContext = createContext(null);

export default ToastContext;
