import { useCallback, useContext, useEffect, useId } from 'react';
import ToastContext from '../ToastContext';

/** Returns the `onLayout` handler of a bottom bar that toasts must not cover. */
export default function useToastClearance() {
  const { setBarHeight, removeBar } = useContext(ToastContext);
  const barId = useId();
  useEffect(() => () => removeBar(barId), [barId, removeBar]);
  return useCallback(
    event => setBarHeight(barId, event.nativeEvent.layout.height),
    [barId, setBarHeight],
  );
}
