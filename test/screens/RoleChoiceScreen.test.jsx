import { fireEvent, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../support';
import { pressButton, renderApp } from '../support/renderApp';
import { pressHardwareBack } from './systemEvents';

test('offers only receiving on an iPhone', async () => {
  const view = renderApp(await createTestDevice({ platform: 'ios' }));

  expect(await view.findByText('Receive SMS here')).toBeOnTheScreen();
  expect(view.queryByText("Share this phone's SMS")).toBeNull();
});

test.each([
  [/Share this phone's SMS/, 'Permissions'],
  [/Receive SMS here/, 'Scan the code'],
])('leads back from the wrong role after %s', async (optionName, title) => {
  const view = renderApp(await createTestDevice());
  await pressButton(view, optionName);
  await view.findByText(title);

  await pressButton(view, 'Back');

  expect(await view.findByText('Receive SMS here')).toBeOnTheScreen();
});

test('leads back from the wrong role on hardware back', async () => {
  const view = renderApp(await createTestDevice({ role: 'receiver' }));
  await view.findByTestId('qr-scanner');

  pressHardwareBack();

  expect(await view.findByText('Receive SMS here')).toBeOnTheScreen();
});

test('lays the app out right to left when Urdu is chosen', async () => {
  const view = renderApp(await createTestDevice());

  await pressButton(view, /Change language/);
  fireEvent.press(await view.findByRole('radio', { name: 'اردو' }));

  await waitFor(() =>
    expect(view.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' }),
  );
});

test('closes the language sheet on hardware back', async () => {
  const view = renderApp(await createTestDevice());
  await pressButton(view, /Change language/);
  await view.findByText('Español');

  pressHardwareBack();

  expect(view.queryByText('Español')).toBeNull();
});
