import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that leaves the current screen. A screen that was opened
 * by its URL has no history, so the first screen of the stack replaces it.
 */
export default function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace(navigation.getState().routeNames[0]);
    }
  }, [navigation]);
}
