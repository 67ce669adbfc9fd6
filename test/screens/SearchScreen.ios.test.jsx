import { fireEvent, screen } from '@testing-library/react-native';
import { waitForMessageCount } from '../support';
import { pressButton } from '../support/renderApp';
import { AMINA, findRow, openRow, renderInbox } from './messagingSupport';

async function renderSearch(bodies = ['Meet at the Café at 6']) {
  const { fakeSms, receiver } = await renderInbox();
  bodies.forEach(body => fakeSms.receiveSms({ address: AMINA.address, body }));
  await waitForMessageCount(receiver, bodies.length);
  await pressButton(screen, 'Search');
  return receiver;
}

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

test('highlights a match whatever its case and accents', async () => {
  await renderSearch();

  await typeQuery('CAFE');

  expect(await screen.findByText('Café')).toHaveStyle({ fontWeight: '700' });
});

test.each(['khan', '202 555 0119'])(
  'finds a conversation by "%s"',
  async query => {
    await renderSearch();

    await typeQuery(query);

    expect(await findRow(AMINA.name)).toBeOnTheScreen();
  },
);

test('says when nothing matches', async () => {
  await renderSearch();

  await typeQuery('parcel');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('shows progress until the search is complete', async () => {
  const receiver = await renderSearch();
  jest.spyOn(receiver.messages, 'searchMessages').mockReturnValue(() => {});

  await typeQuery('parcel');

  expect(await screen.findByLabelText('Searching')).toBeOnTheScreen();
  expect(screen.queryByText('No results')).toBeNull();
});

test('returns to the hint when the query is cleared', async () => {
  await renderSearch();
  await typeQuery('parcel');
  await screen.findByText('No results');

  await pressButton(screen, 'Clear search');

  expect(await screen.findByText(/^Find a name/)).toBeOnTheScreen();
});

test('opens the conversation at the match', async () => {
  const notes = Array.from({ length: 40 }, (_, index) => `Note ${index}`);
  await renderSearch([...notes, 'The key is under the mat', ...notes]);
  await typeQuery('key');

  await openRow('The key is under the mat');

  expect(await screen.findByText('The key is under the mat')).toBeOnTheScreen();
});
