import { fireEvent } from '@testing-library/react-native';
import { createLinkedPair, listBodies } from '../support';
import { renderApps } from '../support/renderApp';

const ADDRESS = '+12025550119';

async function togglePause(sharerView) {
  fireEvent.press(
    await sharerView.findByRole('switch', { name: /Pause sharing/ }),
  );
}

test('check 8: an SMS that arrives while sharing is paused never appears', async () => {
  const { sharerDevice, receiverDevice, receiver, fakeSms } =
    await createLinkedPair();
  const [sharerView, receiverView] = renderApps(sharerDevice, receiverDevice);

  await togglePause(sharerView);
  await receiverView.findByText(/Sharing is paused/);
  fakeSms.receiveSms({ address: ADDRESS, body: 'Sent while paused' });
  await togglePause(sharerView);
  await sharerView.findByText('Sharing with 1 device');
  fakeSms.receiveSms({ address: ADDRESS, body: 'Sent after resuming' });

  expect(
    await receiverView.findByText(/Sent after resuming/),
  ).toBeOnTheScreen();
  expect(await listBodies(receiver)).toEqual(['Sent after resuming']);
});
