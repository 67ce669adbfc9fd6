import { purgeRelay } from '../../functions/src/purgeRelay';
import { DAY_MS, HOUR_MS } from '../../src/utils/durations';
import { createTimestamp, openProject } from './support/project';

const project = openProject();
const { firestore } = project;

const runPurge = () => purgeRelay({ firestore, pushService: null }, Date.now());
const createPastTimestamp = hours => createTimestamp(-hours * HOUR_MS);

test.each([
  ['keeps', 22, true],
  ['deletes', 23, false],
])(
  '%s an envelope that is %d hours old',
  async (description, ageHours, isKept) => {
    const channel = await project.seedChannel('active');
    const { envelopeId } = await project.seedEnvelope(
      channel,
      'sms_in',
      createPastTimestamp(ageHours),
    );

    await runPurge();

    expect(await project.hasDocument(channel, 'envelopes', envelopeId)).toBe(
      isKept,
    );
  },
);

test.each([0, 30])(
  'applies an unprocessed unlink that is %d hours old',
  async ageHours => {
    const channel = await project.seedChannel('active');
    await project.seedEnvelope(
      channel,
      'unlink',
      createPastTimestamp(ageHours),
    );

    await runPurge();

    expect((await project.readChannel(channel)).state).toBe('unlinked');
    expect(await project.listSubcollections(channel)).toEqual([]);
  },
);

describe.each([
  ['unused', 'expiresAtServer'],
  ['redeemed', 'expiresAtServer'],
  ['unlinked', 'unlinkedAt'],
])('a channel that is %s', (stage, endField) => {
  test(`is deleted with its subcollections 25 hours after ${endField}`, async () => {
    const channel = await project.seedChannel(stage, {
      [endField]: createPastTimestamp(25),
    });
    await project.seedSubcollections(channel);

    await runPurge();

    expect(await project.hasDocument(channel)).toBe(false);
    expect(await project.listSubcollections(channel)).toEqual([]);
  });

  test(`is kept 23 hours after ${endField}`, async () => {
    const channel = await project.seedChannel(stage, {
      expiresAtServer: createPastTimestamp(1000),
      [endField]: createPastTimestamp(23),
    });

    await runPurge();

    expect(await project.hasDocument(channel)).toBe(true);
  });
});

describe.each(['active', 'paused'])('a link that is %s', state => {
  /** Seeds a link whose members were last seen the given numbers of days ago. */
  async function seedIdleLink(sharerIdleDays, receiverIdleDays) {
    const confirmedAt = createTimestamp(-1000 * DAY_MS);
    const channel = await project.seedChannel(state, {
      confirmedAt,
      expiresAtServer: confirmedAt,
    });
    const seedPresence = (uid, idleDays) =>
      project.seedPresence(channel, uid, createTimestamp(-idleDays * DAY_MS));
    await seedPresence(channel.sharerId, sharerIdleDays);
    await seedPresence(channel.receiverId, receiverIdleDays);
    await project.seedPushToken(channel, 'receiver-token');
    return channel;
  }

  test.each([
    [364, 900],
    [900, 364],
  ])(
    'is kept with the sharer idle for %d days and the receiver for %d',
    async (sharerIdleDays, receiverIdleDays) => {
      const channel = await seedIdleLink(sharerIdleDays, receiverIdleDays);

      await runPurge();

      expect((await project.readChannel(channel)).state).toBe(state);
      expect(await project.listSubcollections(channel)).toEqual([
        'presence',
        'pushTokens',
      ]);
    },
  );

  test('is unlinked with both members idle for 366 days', async () => {
    const channel = await seedIdleLink(366, 366);

    await runPurge();

    expect((await project.readChannel(channel)).state).toBe('unlinked');
    expect(await project.listSubcollections(channel)).toEqual([]);
  });

  test('is next checked 365 days after its newest presence', async () => {
    const channel = await seedIdleLink(900, 900);
    const lastSeenAt = createTimestamp(-100 * DAY_MS);
    await project.seedPresence(channel, channel.receiverId, lastSeenAt);

    await runPurge();

    const { expiresAtServer } = await project.readChannel(channel);
    expect(expiresAtServer.toMillis()).toBe(
      lastSeenAt.toMillis() + 365 * DAY_MS,
    );
  });

  test.each([
    [state, 364],
    ['unlinked', 366],
  ])(
    'is %s with no presence for %d days since its confirmation',
    async (expectedState, ageDays) => {
      const confirmedAt = createTimestamp(-ageDays * DAY_MS);
      const channel = await project.seedChannel(state, {
        confirmedAt,
        expiresAtServer: confirmedAt,
      });

      await runPurge();

      expect((await project.readChannel(channel)).state).toBe(expectedState);
    },
  );
});

test('pages through expired channels', async () => {
  const channels = await project.seedChannels(60, 'unused', {
    expiresAtServer: createPastTimestamp(25),
  });

  await runPurge();

  const storedChannels = await Promise.all(channels.map(project.readChannel));
  expect(storedChannels.filter(Boolean)).toEqual([]);
});

test('deletes only the device locks that are idle', async () => {
  const locks = firestore.collection('deviceLocks');
  await locks.doc('idle').set({ lockedAt: createPastTimestamp(2) });
  await locks.doc('recent').set({ lockedAt: createTimestamp() });

  await runPurge();

  expect((await locks.get()).docs.map(({ id }) => id)).toEqual(['recent']);
});

test('pages through 10,000 old envelopes and keeps the new one', async () => {
  const channel = await project.seedChannel('active');
  const envelopes = project.getReference(channel).collection('envelopes');
  const oldEnvelope = { type: 'sms_in', createdAt: createPastTimestamp(25) };
  for (let batchIndex = 0; batchIndex < 20; batchIndex += 1) {
    const batch = firestore.batch();
    for (let index = 0; index < 500; index += 1) {
      batch.create(envelopes.doc(), oldEnvelope);
    }
    await batch.commit();
  }
  const { envelopeId } = await project.seedEnvelope(channel, 'sms_in');

  await runPurge();

  expect((await envelopes.get()).docs.map(({ id }) => id)).toEqual([
    envelopeId,
  ]);
}, 180_000);
