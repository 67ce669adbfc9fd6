import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while `isEnabled` is true. */
export default function useHardwareBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
