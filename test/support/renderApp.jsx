import { cleanup, configure, render } from '@testing-library/react-native';
import App from '../../src/App';
import { registerTeardown } from './teardown';
import { WAIT_TIMEOUT_MS } from './waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

/**
 * Mounts the whole app on `device` and returns its queries. With two devices
 * mounted, use those, because `screen` follows only the last one.
 */
export function renderApp(device) {
  // State changes arrive from the emulators at any time, so outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerTeardown(cleanup);
  return render(<App runtime={device.runtime} />);
}
