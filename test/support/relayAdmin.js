const { firestore, Timestamp } = globalThis.adminFirestore;

/** The gRPC status of an update to a document that has been deleted. */
const NOT_FOUND_CODE = 5;

const SUBCOLLECTION_NAMES = ['envelopes', 'presence', 'pushTokens'];

const isTimestamp = value => typeof value?.toMillis === 'function';

/** Returns the Admin SDK reference to a channel, or to the document at `path` in it. */
export function getChannelReference(channelId, ...path) {
  return firestore.doc(['channels', channelId, ...path].join('/'));
}

/** Returns the document's fields and `id`, with timestamps in milliseconds. */
function convertSnapshot(snapshot) {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    isTimestamp(value) ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

async function listSnapshots(channelId, collectionName) {
  const collection = getChannelReference(channelId).collection(collectionName);
  return [...(await collection.get()).docs];
}

export async function readChannel(channelId) {
  const snapshot = await getChannelReference(channelId).get();
  return snapshot.exists ? convertSnapshot(snapshot) : null;
}

/** Returns the channels of the sharer whose uid is `sharerId`. */
export async function listChannels(sharerId) {
  const channels = firestore.collection('channels');
  const { docs } = await channels.where('sharerId', '==', sharerId).get();
  return [...docs].map(convertSnapshot);
}

export async function listDocuments(channelId, collectionName) {
  return (await listSnapshots(channelId, collectionName)).map(convertSnapshot);
}

/** Returns the channel's envelopes in `seq` order, optionally of one `type`. */
export async function listEnvelopes(channelId, type) {
  return (await listDocuments(channelId, 'envelopes'))
    .filter(envelope => type === undefined || envelope.type === type)
    .sort((first, second) => first.seq - second.seq);
}

/** Writes `envelope` as a new document, as a relay that replays it would. */
export async function addEnvelope(channelId, { id, ...envelope }) {
  await getChannelReference(channelId)
    .collection('envelopes')
    .add({ ...envelope, createdAt: Timestamp.fromMillis(Date.now()) });
}

export async function updateEnvelope(channelId, envelopeId, changes) {
  await getChannelReference(channelId, 'envelopes', envelopeId).update(changes);
}

/** Deletes every envelope of the channel, as the purge would. */
export async function deleteEnvelopes(channelId) {
  const snapshots = await listSnapshots(channelId, 'envelopes');
  await Promise.all(snapshots.map(snapshot => snapshot.ref.delete()));
}

/** Returns Admin SDK snapshots of the channel and of every document in it. */
export async function listChannelSnapshots(channelId) {
  const snapshots = await Promise.all([
    getChannelReference(channelId).get(),
    ...SUBCOLLECTION_NAMES.map(name => listSnapshots(channelId, name)),
  ]);
  return snapshots.flat().filter(snapshot => snapshot.exists);
}

async function backdateSnapshot(snapshot, durationMs) {
  const changes = Object.entries(snapshot.data())
    .filter(([, value]) => isTimestamp(value))
    .map(([name, value]) => [
      name,
      Timestamp.fromMillis(value.toMillis() - durationMs),
    ]);
  if (changes.length === 0) {
    return;
  }
  try {
    await snapshot.ref.update(Object.fromEntries(changes));
  } catch (error) {
    if (error.code !== NOT_FOUND_CODE) {
      throw error;
    }
  }
}

/** Subtracts `durationMs` from every timestamp in the documents of `snapshots`. */
export async function backdateSnapshots(snapshots, durationMs) {
  await Promise.all(
    snapshots.map(snapshot => backdateSnapshot(snapshot, durationMs)),
  );
}
