import { fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createTestDevice,
  listChannels,
  showLinkCode,
} from '../support';
import { pressButton, renderApp } from '../support/renderApp';

test('check 2: a code that is 11 minutes old shows "Code expired" and creates no link', async () => {
  const sharerDevice = await createTestDevice({ role: 'sharer' });
  const receiverDevice = await createTestDevice({ platform: Platform.OS });
  const { fullCode } = await showLinkCode(sharerDevice.sharer);
  await advanceTime(11 * MINUTE_MS);
  const view = renderApp(receiverDevice);

  await pressButton(view, /Receive SMS here/);
  await pressButton(view, 'Paste code instead');
  fireEvent.changeText(await view.findByLabelText('Link code'), fullCode);
  await pressButton(view, 'Link this phone');

  expect(await view.findByText(/Code expired/)).toBeOnTheScreen();
  expect(receiverDevice.receiver.store.getState().link.status).toBe('none');
  expect(await listChannels(sharerDevice.getUid())).toMatchObject([
    { used: false, receiverId: null },
  ]);
});
