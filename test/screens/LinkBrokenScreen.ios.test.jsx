import { createLinkedPair } from '../support';
import { pressButton, renderApp } from '../support/renderApp';
import { removeLinkKeys } from './systemEvents';

test('offers linking again when the link key is lost', async () => {
  const { receiverDevice } = await createLinkedPair();
  await removeLinkKeys(receiverDevice);
  const view = renderApp(receiverDevice);

  await pressButton(view, 'Link again');
  await pressButton(view, 'Remove');

  expect(await view.findByText('Scan the code')).toBeOnTheScreen();
});
