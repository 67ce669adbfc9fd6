import {
  cleanup,
  configure,
  fireEvent,
  render,
  within,
} from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../../src/App';
import { registerTeardown } from './teardown';
import { WAIT_TIMEOUT_MS } from './waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

function renderElement(element) {
  // State changes arrive from the emulators at any time, so outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerTeardown(cleanup);
  return render(element);
}

/** Mounts the whole app on `device` and returns its queries. */
export function renderApp(device) {
  return renderElement(<App runtime={device.runtime} />);
}

/**
 * Mounts the app on several devices and returns the queries of each. They
 * share one root, because events reach only the root that was rendered last.
 */
export function renderApps(...devices) {
  const view = renderElement(
    <View>
      {devices.map((device, index) => (
        <View key={index} testID="device">
          <App runtime={device.runtime} />
        </View>
      ))}
    </View>,
  );
  return view.getAllByTestId('device').map(element => within(element));
}

/** Waits for the enabled button with the accessible `name`, and presses it. */
export async function pressButton(view, name) {
  fireEvent.press(await view.findByRole('button', { name, disabled: false }));
}
