import { serverTimestamp } from 'firebase/firestore';
import { buildLinkCode } from '../functions/support/project';
import {
  getVerdict,
  INVALID_SEALED_FIELDS,
  LARGEST_CIPHERTEXT,
  omitField,
  openRulesProject,
  SEALED_FIELDS,
} from './support/rulesProject';

const PRESENCE = { ...SEALED_FIELDS, lastSeenAt: serverTimestamp() };
const PUSH_TOKEN = { token: 'subscription' };

const { getChannelAs, seedChannel } = openRulesProject();
let activeChannel;

beforeEach(async () => {
  activeChannel = await seedChannel('active');
});

const getCollectionAs = (caller, name, channel = activeChannel) =>
  getChannelAs(caller, channel).collection(name);

describe.each([
  ['presence', PRESENCE],
  ['pushTokens', PUSH_TOKEN],
])('%s ownership', (name, fields) => {
  test.each([
    ['sharer', 'unused', 'allowed'],
    ['sharer', 'active', 'allowed'],
    ['sharer', 'unlinked', 'denied'],
    ['receiver', 'unused', 'denied'],
    ['receiver', 'redeemed', 'allowed'],
    ['receiver', 'active', 'allowed'],
    ['receiver', 'paused', 'allowed'],
    ['receiver', 'unlinked', 'denied'],
    ['non-member', 'active', 'denied'],
    ['unauthenticated', 'active', 'denied'],
  ])(
    'create by %s in a channel that is %s is %s',
    async (caller, stage, verdict) => {
      const documents = getCollectionAs(caller, name, await seedChannel(stage));

      expect(await getVerdict(documents.doc(caller).set(fields))).toBe(verdict);
    },
  );

  test.each([
    ['receiver', 'allowed'],
    ['sharer', 'denied'],
  ])(
    "update by %s of the receiver's document is %s",
    async (caller, verdict) => {
      await getCollectionAs('receiver', name).doc('receiver').set(fields);

      const request = getCollectionAs(caller, name).doc('receiver').set(fields);

      expect(await getVerdict(request)).toBe(verdict);
    },
  );

  test("create of the peer's document is denied", async () => {
    expect(
      await getVerdict(
        getCollectionAs('receiver', name).doc('sharer').set(fields),
      ),
    ).toBe('denied');
  });

  test.each(Object.keys(fields))(
    'create without %s is denied',
    async fieldName => {
      const reference = getCollectionAs('receiver', name).doc('receiver');

      expect(
        await getVerdict(reference.set(omitField(fields, fieldName))),
      ).toBe('denied');
    },
  );

  test('list is denied', async () => {
    expect(await getVerdict(getCollectionAs('sharer', name).get())).toBe(
      'denied',
    );
  });
});

describe("the receiver's presence", () => {
  const getPresenceAs = caller =>
    getCollectionAs(caller, 'presence').doc('receiver');
  const writePresence = overrides =>
    getPresenceAs('receiver').set({ ...PRESENCE, ...overrides });

  test('accepts the largest ciphertext', async () => {
    expect(
      await getVerdict(writePresence({ ciphertext: LARGEST_CIPHERTEXT })),
    ).toBe('allowed');
  });

  test.each([
    ...INVALID_SEALED_FIELDS,
    ['a client timestamp', { lastSeenAt: new Date() }],
  ])('refuses %s', async (description, overrides) => {
    expect(await getVerdict(writePresence(overrides))).toBe('denied');
  });

  test.each([
    ['sharer', 'allowed'],
    ['receiver', 'allowed'],
    ['non-member', 'denied'],
    ['unauthenticated', 'denied'],
  ])('get by %s is %s', async (caller, verdict) => {
    await writePresence();

    expect(await getVerdict(getPresenceAs(caller).get())).toBe(verdict);
  });

  test('get is allowed before the first write', async () => {
    expect(await getVerdict(getPresenceAs('sharer').get())).toBe('allowed');
  });

  test('delete is denied', async () => {
    await writePresence();

    expect(await getVerdict(getPresenceAs('receiver').delete())).toBe('denied');
  });
});

describe("the receiver's push token", () => {
  const getTokenAs = (caller, channel) =>
    getCollectionAs(caller, 'pushTokens', channel).doc('receiver');

  beforeEach(() => getTokenAs('receiver').set(PUSH_TOKEN));

  test.each([
    ['4,096 characters', 'allowed', { token: 'a'.repeat(4096) }],
    ['4,097 characters', 'denied', { token: 'a'.repeat(4097) }],
    ['an empty string', 'denied', { token: '' }],
    ['a map', 'denied', { token: { endpoint: 'a' } }],
    ['an extra field', 'denied', { ...PUSH_TOKEN, platform: 'web' }],
  ])('set with %s is %s', async (description, verdict, fields) => {
    expect(await getVerdict(getTokenAs('receiver').set(fields))).toBe(verdict);
  });

  test.each(['sharer', 'receiver'])('get by %s is denied', async caller => {
    expect(await getVerdict(getTokenAs(caller).get())).toBe('denied');
  });

  test.each([
    ['receiver', 'allowed'],
    ['sharer', 'denied'],
    ['unauthenticated', 'denied'],
  ])('delete by %s is %s', async (caller, verdict) => {
    expect(await getVerdict(getTokenAs(caller).delete())).toBe(verdict);
  });

  test('delete is allowed in a missing channel', async () => {
    expect(
      await getVerdict(getTokenAs('receiver', buildLinkCode()).delete()),
    ).toBe('allowed');
  });
});
