import 'react-native-get-random-values';
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';
import { registerHeadlessTask } from '../src/platform/headlessTask';
import { createRuntime } from '../src/runtime/runtime';
import { createBrowserRuntime } from './browserDevice/browserRuntime';
import DevApp from './DevApp';
import { findDevice, getPageOrigin, PAGE_HOSTNAME } from './devices';
import { createPhoneServices } from './phoneServices';

const DevPage = lazy(() => import('./page/DevPage'));

function startApp(runtime) {
  runtime.start();
  registerRootComponent(() => <DevApp runtime={runtime} />);
}

function startOnPhone() {
  const runtime = createRuntime(createPhoneServices());
  registerHeadlessTask(runtime);
  startApp(runtime);
}

function startInBrowser() {
  const device = findDevice(window.location.hostname);
  if (device) {
    startApp(createBrowserRuntime(device));
  } else if (window.location.hostname === PAGE_HOSTNAME) {
    registerRootComponent(() => <DevPage />);
  } else {
    window.location.replace(getPageOrigin());
  }
}

if (Platform.OS === 'web') {
  startInBrowser();
} else {
  startOnPhone();
}
