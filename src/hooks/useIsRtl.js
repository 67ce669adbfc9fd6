import { useTheme } from 'react-native-paper';

export default function useIsRtl() {
  return useTheme().direction === 'rtl';
}
