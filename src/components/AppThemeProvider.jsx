import { getMaterial3Theme } from '@pchmn/expo-material3-theme';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import useLanguage from '../hooks/useLanguage';
import { createTheme, SOURCE_COLOR } from '../theme';
import AppIcon from './AppIcon';
import DirectionView from './DirectionView';
import SystemAppearance from './SystemAppearance';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <AppIcon name={name} size={size} color={color} />
  ),
};

function useReduceMotionSetting() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Provides the theme and the layout direction for the system settings and the language. */
export default function AppThemeProvider({ children }) {
  const [palette] = useState(() => getMaterial3Theme(SOURCE_COLOR));
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReduceMotionSetting();
  const language = useLanguage();
  const theme = useMemo(
    () => createTheme({ palette, isDark, isMotionReduced, language }),
    [palette, isDark, isMotionReduced, language],
  );

  // `PaperProvider` resets `animation.scale`; the inner provider restores it.
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider theme={theme}>
        <SystemAppearance />
        <DirectionView
          testID="app-root"
          direction={language.direction}
          style={[styles.root, { backgroundColor: theme.colors.background }]}>
          {children}
        </DirectionView>
      </ThemeProvider>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
