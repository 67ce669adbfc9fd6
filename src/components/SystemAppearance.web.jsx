import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';

function createRules({ colors, dark }) {
  return [
    `:root {
      color-scheme: ${dark ? 'dark' : 'light'};
      background: ${colors.background};
    }`,
    // The ring is inset, because cards clip their rows. Fields draw their own.
    `:focus-visible:not(input, textarea, [tabindex="-1"]) {
      outline: 2px solid ${colors.primary};
      outline-offset: -2px;
      box-shadow: inset 0 0 0 4px ${colors.background};
    }`,
  ];
}

/** Matches the page background, scroll bars and focus ring to the theme. */
export default function SystemAppearance() {
  const theme = useTheme();
  useEffect(() => {
    const style = document.head.appendChild(document.createElement('style'));
    createRules(theme).forEach(rule => style.sheet.insertRule(rule));
    return () => style.remove();
  }, [theme]);
  return null;
}
