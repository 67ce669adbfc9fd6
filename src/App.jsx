import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppLockGate from './components/AppLockGate';
import AppNavigator from './components/AppNavigator';
import AppThemeProvider from './components/AppThemeProvider';
import ErrorBoundary from './components/ErrorBoundary';
import KeyboardRoot from './components/KeyboardRoot';
import NavigationRoot from './components/NavigationRoot';
import RestartNotice from './components/RestartNotice';
import RuntimeGate from './components/RuntimeGate';
import StorageProblemNotice from './components/StorageProblemNotice';
import ToastHost from './components/ToastHost';
import RuntimeContext from './RuntimeContext';

/** @param {{ runtime: import('./types/RuntimeTypes').Runtime }} props */
export default function App({ runtime }) {
  // The runtime outlives the UI, so unmounting does not stop it.
  useEffect(() => {
    runtime.start();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <SafeAreaProvider>
          <KeyboardRoot>
            <AppThemeProvider>
              <ToastHost>
                <ErrorBoundary logger={runtime.services.logger}>
                  <RuntimeGate>
                    <AppLockGate>
                      <NavigationRoot>
                        <AppNavigator />
                      </NavigationRoot>
                      <StorageProblemNotice />
                      <RestartNotice />
                    </AppLockGate>
                  </RuntimeGate>
                </ErrorBoundary>
              </ToastHost>
            </AppThemeProvider>
          </KeyboardRoot>
        </SafeAreaProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
