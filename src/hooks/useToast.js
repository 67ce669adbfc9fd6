import { useContext } from 'react';
import ToastContext from '../ToastContext';

/**
 * @returns {(text: string, action?: { actionLabel: string, onAction: () => void }) => void}
 *   Shows a toast, replacing the current one.
 */
export default function useToast() {
  return useContext(ToastContext).showToast;
}
