import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';

/** Matches the status bar and the window background to the theme. */
export default function SystemAppearance() {
  const { colors, dark } = useTheme();
  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}
