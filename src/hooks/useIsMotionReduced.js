import { useTheme } from 'react-native-paper';

/** Returns true when the system asks for reduced motion. */
export default function useIsMotionReduced() {
  return useTheme().animation.scale === 0;
}
