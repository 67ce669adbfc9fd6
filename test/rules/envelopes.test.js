import { randomUUID } from 'node:crypto';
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

const SHARER_TYPES = ['sms_in', 'status', 'sim_list', 'pause'];
const ALL_TYPES = [...SHARER_TYPES, 'reply', 'unlink'];

const { getChannelAs, getClient, seedChannel, seedEnvelope } =
  openRulesProject();
let activeChannel;

beforeEach(async () => {
  activeChannel = await seedChannel('active');
});

const getEnvelopesAs = (caller, channel = activeChannel) =>
  getChannelAs(caller, channel).collection('envelopes');

const buildEnvelope = overrides => ({
  ...SEALED_FIELDS,
  type: 'sms_in',
  linkId: activeChannel.linkId,
  createdAt: serverTimestamp(),
  ...overrides,
});

const createAsSharer = (envelope, channel) =>
  getVerdict(getEnvelopesAs('sharer', channel).add(envelope));

/** Returns the envelope types for which the rules allow `sendRequest(type)`. */
async function listAllowedTypes(sendRequest) {
  const allowedTypes = [];
  for (const type of ALL_TYPES) {
    if ((await getVerdict(sendRequest(type))) === 'allowed') {
      allowedTypes.push(type);
    }
  }
  return allowedTypes;
}

describe('create', () => {
  test.each([
    ['sharer', 'unused', ['unlink']],
    ['sharer', 'redeemed', ['unlink']],
    ['sharer', 'active', [...SHARER_TYPES, 'unlink']],
    ['sharer', 'paused', [...SHARER_TYPES, 'unlink']],
    ['sharer', 'unlinked', ['unlink']],
    ['receiver', 'unused', []],
    ['receiver', 'redeemed', ['unlink']],
    ['receiver', 'active', ['reply', 'unlink']],
    ['receiver', 'paused', ['unlink']],
    ['receiver', 'unlinked', ['unlink']],
    ['non-member', 'active', []],
    ['unauthenticated', 'unused', []],
    ['unauthenticated', 'active', []],
  ])(
    'by %s in a channel that is %s is allowed for exactly %j',
    async (caller, stage, expectedTypes) => {
      const channel = await seedChannel(stage);

      const allowedTypes = await listAllowedTypes(type =>
        getEnvelopesAs(caller, channel).add(
          buildEnvelope({ type, linkId: channel.linkId }),
        ),
      );

      expect(allowedTypes).toEqual(expectedTypes);
    },
  );

  test('is denied in a missing channel', async () => {
    expect(
      await createAsSharer(buildEnvelope({ type: 'unlink' }), buildLinkCode()),
    ).toBe('denied');
  });

  test.each([
    ['the largest ciphertext', { ciphertext: LARGEST_CIPHERTEXT }],
    ['a null linkId in an unlink', { type: 'unlink', linkId: null }],
    ['another linkId in an unlink', { type: 'unlink', linkId: randomUUID() }],
  ])('is allowed with %s', async (description, overrides) => {
    expect(await createAsSharer(buildEnvelope(overrides))).toBe('allowed');
  });

  test.each([
    ...INVALID_SEALED_FIELDS,
    ['an unknown type', { type: 'presence' }],
    ['another linkId', { linkId: randomUUID() }],
    ['a null linkId', { linkId: null }],
    ['a client timestamp', { createdAt: new Date() }],
    [
      'a linkId of 37 characters in an unlink',
      { type: 'unlink', linkId: 'a'.repeat(37) },
    ],
    ['an extra field in an unlink', { type: 'unlink', body: 'plain text' }],
  ])('is denied with %s', async (description, overrides) => {
    expect(await createAsSharer(buildEnvelope(overrides))).toBe('denied');
  });

  test.each([...Object.keys(SEALED_FIELDS), 'type', 'linkId', 'createdAt'])(
    'is denied without %s',
    async fieldName => {
      expect(await createAsSharer(omitField(buildEnvelope(), fieldName))).toBe(
        'denied',
      );
    },
  );
});

describe.each([
  ['sharer', 'allowed'],
  ['receiver', 'allowed'],
  ['non-member', 'denied'],
  ['unauthenticated', 'denied'],
])('read by %s', (caller, verdict) => {
  test(`is ${verdict} by type`, async () => {
    const query = getEnvelopesAs(caller).where('type', 'in', ALL_TYPES);

    expect(await getVerdict(query.get())).toBe(verdict);
  });

  test(`is ${verdict} by id`, async () => {
    const { envelopeId } = await seedEnvelope(activeChannel, 'sms_in');

    expect(await getVerdict(getEnvelopesAs(caller).doc(envelopeId).get())).toBe(
      verdict,
    );
  });
});

test('update is denied to the sender', async () => {
  const reference = await getEnvelopesAs('sharer').add(buildEnvelope());

  expect(await getVerdict(reference.set(buildEnvelope({ seq: 2 })))).toBe(
    'denied',
  );
});

describe('delete', () => {
  test.each([
    ['sharer', SHARER_TYPES],
    ['receiver', ['reply']],
    ['non-member', []],
    ['unauthenticated', []],
  ])('by %s is allowed for exactly %j', async (caller, expectedTypes) => {
    const allowedTypes = await listAllowedTypes(async type => {
      const { envelopeId } = await seedEnvelope(activeChannel, type);
      await getEnvelopesAs(caller).doc(envelopeId).delete();
    });

    expect(allowedTypes).toEqual(expectedTypes);
  });

  test.each([
    ['receiver', 'allowed'],
    ['unauthenticated', 'denied'],
  ])('by %s of a missing envelope is %s', async (caller, verdict) => {
    expect(
      await getVerdict(getEnvelopesAs(caller).doc('missing').delete()),
    ).toBe(verdict);
  });
});

test('a batch of 250 envelopes stays within the lookup limit', async () => {
  const createBatch = getClient('sharer').batch();
  const deleteBatch = getClient('sharer').batch();
  for (let seq = 1; seq <= 250; seq += 1) {
    const reference = getEnvelopesAs('sharer').doc();
    createBatch.set(reference, buildEnvelope({ seq }));
    deleteBatch.delete(reference);
  }

  expect(await getVerdict(createBatch.commit())).toBe('allowed');
  expect(await getVerdict(deleteBatch.commit())).toBe('allowed');
});
