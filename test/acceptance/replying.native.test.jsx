import { fireEvent } from '@testing-library/react-native';
import { createLinkedPair } from '../support';
import { pressButton, renderApp } from '../support/renderApp';

const ADDRESS = '+12025550119';

test('check 6: a reply on SIM 2 is sent from SIM 2 and shows two ticks', async () => {
  const { receiverDevice, fakeSms } = await createLinkedPair({ simCount: 2 });
  const view = renderApp(receiverDevice);
  fakeSms.receiveSms({
    address: ADDRESS,
    body: 'When do you land?',
    simSlot: 1,
  });

  fireEvent.press(await view.findByText(/When do you land/));
  await pressButton(view, 'SIM 1. Change SIM');
  fireEvent.press(await view.findByText('SIM 2'));
  await view.findByRole('button', { name: 'SIM 2. Change SIM' });
  fireEvent.changeText(view.getByLabelText('Text message'), 'At six');
  await pressButton(view, 'Send');

  expect(await view.findByLabelText('Delivered')).toBeOnTheScreen();
  expect(fakeSms.listRadioCalls()).toMatchObject([
    { address: ADDRESS, body: 'At six', simSlot: 2 },
  ]);
});
