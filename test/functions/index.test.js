import { getFirestore } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../src/utils/durations';
import { createTimestamp, openProject } from './support/project';

const project = openProject();
let functions;

beforeAll(() => {
  Object.assign(process.env, {
    FIREBASE_CONFIG: JSON.stringify({ projectId: project.projectId }),
    VAPID_PRIVATE_KEY: 'unset',
  });
  // The entry file reads FIREBASE_CONFIG while it loads.
  functions = require('../../functions');
});

afterAll(() => getFirestore().terminate());

test('the scheduled function runs the purge', async () => {
  const channel = await project.seedChannel('unlinked', {
    unlinkedAt: createTimestamp(-25 * HOUR_MS),
  });

  await functions.purgeRelay.run({});

  expect(await project.hasDocument(channel)).toBe(false);
});

// The Web Push sender discards a malformed token without making a request.
test.each([
  ['uses', 'public-key', false],
  ['does not use', '', true],
])(
  'the trigger %s Web Push when VAPID_PUBLIC_KEY is %p',
  async (description, publicKey, isTokenKept) => {
    process.env.VAPID_PUBLIC_KEY = publicKey;
    const channel = await project.seedChannel('active');
    await project.seedPushToken(channel, 'malformed');
    const { channelId, envelopeId } = await project.seedEnvelope(
      channel,
      'sms_in',
    );

    await functions.handleEnvelope.run({
      params: { channelId, envelopeId },
      data: await project.getReference(channel, 'envelopes', envelopeId).get(),
    });

    expect(
      await project.hasDocument(channel, 'pushTokens', channel.receiverId),
    ).toBe(isTokenKept);
  },
);
