import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import useIsBrowser from '../hooks/useIsBrowser';
import useUnreadCount from '../hooks/useUnreadCount';

/** Browsers keep URLs and titles in their history, so neither holds a name or a number. */
const WEB_LINKING = {
  prefixes: [],
  config: {
    initialRouteName: 'Inbox',
    screens: {
      Inbox: '',
      Conversation: 'conversation/:conversationKey',
      Compose: 'new',
      Search: 'search',
      Archive: 'archive',
      SimPhone: 'phone',
      Settings: 'settings',
      About: 'about',
      LinkPaste: 'link',
      LinkScan: 'link/scan',
      LinkCheck: 'link/check',
      LinkBroken: 'link/broken',
    },
  },
};

function createNavigationTheme({ colors, dark }) {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export default function NavigationRoot({ children }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isBrowser = useIsBrowser();
  const unreadCount = useUnreadCount();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const title =
    unreadCount > 0
      ? t('common.unreadTitle', { unreadCount })
      : t('common.appName');
  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={theme.direction}
      linking={isBrowser ? WEB_LINKING : undefined}
      documentTitle={{ formatter: () => title }}>
      {children}
    </NavigationContainer>
  );
}
