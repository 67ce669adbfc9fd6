import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { createBrowserRuntime } from './browserDevice/browserRuntime';
import { startDevApp } from './DevApp';
import { findDevice, getPageOrigin, PAGE_HOSTNAME } from './devices';

const DevPage = lazy(() => import('./page/DevPage'));

const device = findDevice(window.location.hostname);
if (device) {
  startDevApp(createBrowserRuntime(device));
} else if (window.location.hostname === PAGE_HOSTNAME) {
  registerRootComponent(() => <DevPage />);
} else {
  window.location.replace(getPageOrigin());
}
