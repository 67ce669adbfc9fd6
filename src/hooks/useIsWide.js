import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 840;

/** Returns true when the window has room for two panes. */
export default function useIsWide() {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}
