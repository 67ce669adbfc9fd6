import { randomBytes, randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../src/utils/durations';
// Points the Admin SDK at the emulator.
import '../../support/adminFirestore';

const createChannelId = () => randomBytes(16).toString('hex');
export const createPublicKey = () => randomBytes(32).toString('base64');

/** Returns the timestamp `offsetMs` from now. */
export const createTimestamp = (offsetMs = 0) =>
  Timestamp.fromMillis(Date.now() + offsetMs);

/** Overrides for `seedChannel`. */
export const PAST_DEADLINE = { expiresAtServer: createTimestamp(-MINUTE_MS) };

/** Returns a valid `createLinkCode` request. */
export function buildLinkCode() {
  return {
    channelId: createChannelId(),
    nonce: randomBytes(13).toString('hex').toUpperCase(),
    sharerEphemeralPublicKey: createPublicKey(),
  };
}

/** @param {'unused' | 'redeemed' | 'active' | 'paused' | 'unlinked'} stage */
function buildChannel(stage) {
  const used = stage !== 'unused';
  const isPending = stage === 'unused' || stage === 'redeemed';
  return {
    ...buildLinkCode(),
    issuedAtServer: createTimestamp(),
    expiresAtServer: createTimestamp(10 * MINUTE_MS),
    used,
    sharerId: randomUUID(),
    receiverId: used ? randomUUID() : null,
    receiverPublicKey: used ? createPublicKey() : null,
    linkId: used ? randomUUID() : null,
    state: isPending ? 'pending' : stage,
    confirmedAt: isPending ? null : createTimestamp(),
    unlinkedAt: stage === 'unlinked' ? createTimestamp() : null,
  };
}

/**
 * Gives a test file Admin SDK access to an emulator project. The default is a
 * new, empty project, in which no trigger fires.
 */
export function openProject(
  projectId = `demo-${randomBytes(8).toString('hex')}`,
) {
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  afterAll(async () => {
    await firestore.terminate();
    await deleteApp(app);
  });

  const getReference = ({ channelId }, ...path) =>
    firestore.doc(['channels', channelId, ...path].join('/'));

  /** Writes a channel and returns its fields with `channelId`. */
  async function seedChannel(stage, overrides) {
    const channel = { ...buildChannel(stage), ...overrides };
    const { channelId, ...fields } = channel;
    await getReference(channel).set(fields);
    return channel;
  }

  /** Writes an envelope and returns the event that `handleEnvelope` takes. */
  async function seedEnvelope(
    { channelId },
    type,
    createdAt = createTimestamp(),
  ) {
    const envelopeId = randomUUID();
    await getReference({ channelId }, 'envelopes', envelopeId).set({
      type,
      createdAt,
    });
    return { channelId, envelopeId, type };
  }

  const seedPresence = (channel, uid, lastSeenAt = createTimestamp()) =>
    getReference(channel, 'presence', uid).set({ lastSeenAt });

  return {
    projectId,
    firestore,
    getReference,
    seedChannel,
    seedEnvelope,
    seedPresence,
    seedChannels: (count, stage, overrides) =>
      Promise.all(
        Array.from({ length: count }, () => seedChannel(stage, overrides)),
      ),
    seedPushToken: (channel, token) =>
      getReference(channel, 'pushTokens', channel.receiverId).set({ token }),
    seedSubcollections: channel =>
      Promise.all([
        seedEnvelope(channel, 'status'),
        seedPresence(channel, channel.sharerId),
        getReference(channel, 'pushTokens', channel.sharerId).set({
          token: 'sharer-token',
        }),
      ]),
    readChannel: async channel => (await getReference(channel).get()).data(),
    hasDocument: async (channel, ...path) =>
      (await getReference(channel, ...path).get()).exists,
    listSubcollections: async channel =>
      (await getReference(channel).listCollections()).map(({ id }) => id),
  };
}
