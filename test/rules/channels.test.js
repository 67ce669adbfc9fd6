import { buildLinkCode } from '../functions/support/project';
import { getVerdict, openRulesProject } from './support/rulesProject';

const { getChannelAs, getClient, seedChannel } = openRulesProject();

test.each([
  ['sharer', 'unused', 'allowed'],
  ['sharer', 'active', 'allowed'],
  ['sharer', 'unlinked', 'allowed'],
  ['receiver', 'unused', 'denied'],
  ['receiver', 'redeemed', 'allowed'],
  ['receiver', 'unlinked', 'allowed'],
  ['non-member', 'active', 'denied'],
  ['unauthenticated', 'unused', 'denied'],
])(
  'get by %s of a channel that is %s is %s',
  async (caller, stage, verdict) => {
    const reference = getChannelAs(caller, await seedChannel(stage));

    expect(await getVerdict(reference.get())).toBe(verdict);
  },
);

test.each([
  ['non-member', 'allowed'],
  ['unauthenticated', 'denied'],
])('get by %s of a missing channel is %s', async (caller, verdict) => {
  expect(await getVerdict(getChannelAs(caller, buildLinkCode()).get())).toBe(
    verdict,
  );
});

describe.each(['sharer', 'receiver'])('the %s', caller => {
  test('cannot list its channels', async () => {
    const query = getClient(caller)
      .collection('channels')
      .where(`${caller}Id`, '==', caller);

    expect(await getVerdict(query.get())).toBe('denied');
  });

  test('cannot create a channel', async () => {
    const reference = getChannelAs(caller, buildLinkCode());

    expect(await getVerdict(reference.set({ [`${caller}Id`]: caller }))).toBe(
      'denied',
    );
  });

  test.each([{ state: 'active' }, { receiverId: 'non-member' }])(
    'cannot update a channel with %j',
    async changes => {
      const reference = getChannelAs(caller, await seedChannel('redeemed'));

      expect(await getVerdict(reference.update(changes))).toBe('denied');
    },
  );

  test('cannot delete a channel', async () => {
    const reference = getChannelAs(caller, await seedChannel('active'));

    expect(await getVerdict(reference.delete())).toBe('denied');
  });

  test('cannot write to an unknown subcollection', async () => {
    const notes = getChannelAs(caller, await seedChannel('active')).collection(
      'notes',
    );

    expect(await getVerdict(notes.add({}))).toBe('denied');
  });

  test.each(['envelopes', 'presence', 'pushTokens'])(
    'cannot query %s across channels',
    async name => {
      expect(
        await getVerdict(getClient(caller).collectionGroup(name).get()),
      ).toBe('denied');
    },
  );

  test('has no access to its device lock', async () => {
    const reference = getClient(caller).doc(`deviceLocks/${caller}`);

    expect(await getVerdict(reference.get())).toBe('denied');
    expect(await getVerdict(reference.set({}))).toBe('denied');
  });
});
