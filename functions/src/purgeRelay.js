const { Timestamp } = require('firebase-admin/firestore');
const { deleteSubcollections } = require('./channels');
const {
  CHANNEL_RETENTION_MS,
  ENVELOPE_PURGE_AGE_MS,
  HOUR_MS,
  LINK_IDLE_TIMEOUT_MS,
} = require('./limits');
const { unlinkChannel } = require('./unlinkChannel');

const DELETE_BATCH_SIZE = 500;

/** Also the number of channels that are processed concurrently. */
const CHANNEL_PAGE_SIZE = 25;

/** Calls `processPage` with each page of the snapshots that match `query`. */
async function forEachPage(query, pageSize, processPage) {
  const pageQuery = query.limit(pageSize);
  let page = await pageQuery.get();
  while (!page.empty) {
    await processPage(page.docs);
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

function deleteDocuments(firestore, snapshots) {
  const batch = firestore.batch();
  snapshots.forEach(snapshot => batch.delete(snapshot.ref));
  return batch.commit();
}

/** Leaves `unlink` envelopes, which `applyPendingUnlinks` must still see. */
function deleteOldEnvelopes(firestore, nowMs) {
  const query = firestore
    .collectionGroup('envelopes')
    .where(
      'createdAt',
      '<=',
      Timestamp.fromMillis(nowMs - ENVELOPE_PURGE_AGE_MS),
    )
    .orderBy('createdAt')
    .select('createdAt', 'type');
  return forEachPage(query, DELETE_BATCH_SIZE, envelopes =>
    deleteDocuments(
      firestore,
      envelopes.filter(envelope => envelope.get('type') !== 'unlink'),
    ),
  );
}

/** Applies the `unlink` envelopes whose trigger has not completed. */
function applyPendingUnlinks(services) {
  const query = services.firestore
    .collectionGroup('envelopes')
    .where('type', '==', 'unlink')
    .select();
  return forEachPage(query, CHANNEL_PAGE_SIZE, envelopes => {
    const channelIds = new Set(
      envelopes.map(envelope => envelope.ref.parent.parent.id),
    );
    return Promise.all(
      [...channelIds].map(channelId => unlinkChannel(services, channelId)),
    );
  });
}

/** Returns the time of the newest presence, or else of the confirmation. */
async function readLastActivityMs(channelSnapshot) {
  const { docs } = await channelSnapshot.ref.collection('presence').get();
  return Math.max(
    channelSnapshot.get('confirmedAt').toMillis(),
    ...docs.map(presence => presence.get('lastSeenAt').toMillis()),
  );
}

async function renewOrUnlinkChannel(services, channelSnapshot, nowMs) {
  const lastActivityMs = await readLastActivityMs(channelSnapshot);
  const expiresAtMs = lastActivityMs + LINK_IDLE_TIMEOUT_MS;
  if (expiresAtMs > nowMs) {
    await channelSnapshot.ref.update({
      expiresAtServer: Timestamp.fromMillis(expiresAtMs),
    });
  } else {
    await unlinkChannel(services, channelSnapshot.id);
  }
}

/**
 * Queries `expiresAtServer`, so a link in use is read about once a year. An
 * index on `lastSeenAt` would limit all presence writes to 500 a second.
 */
function unlinkIdleChannels(services, nowMs) {
  const query = services.firestore
    .collection('channels')
    .where('state', 'in', ['active', 'paused'])
    .where('expiresAtServer', '<=', Timestamp.fromMillis(nowMs))
    .orderBy('expiresAtServer');
  return forEachPage(query, CHANNEL_PAGE_SIZE, snapshots =>
    Promise.all(
      snapshots.map(snapshot =>
        renewOrUnlinkChannel(services, snapshot, nowMs),
      ),
    ),
  );
}

/** Deletes the document last, so the next purge finds an interrupted deletion. */
async function deleteChannel(channelReference) {
  await deleteSubcollections(channelReference);
  await channelReference.delete();
}

async function deleteEndedChannels(firestore, nowMs) {
  const cutoff = Timestamp.fromMillis(nowMs - CHANNEL_RETENTION_MS);
  const channels = firestore.collection('channels');
  const queries = [
    channels
      .where('state', '==', 'pending')
      .where('expiresAtServer', '<=', cutoff)
      .orderBy('expiresAtServer'),
    channels.where('unlinkedAt', '<=', cutoff).orderBy('unlinkedAt'),
  ];
  for (const query of queries) {
    await forEachPage(query, CHANNEL_PAGE_SIZE, snapshots =>
      Promise.all(snapshots.map(snapshot => deleteChannel(snapshot.ref))),
    );
  }
}

function deleteIdleLocks(firestore, nowMs) {
  const query = firestore
    .collection('deviceLocks')
    .where('lockedAt', '<=', Timestamp.fromMillis(nowMs - HOUR_MS))
    .orderBy('lockedAt');
  return forEachPage(query, DELETE_BATCH_SIZE, locks =>
    deleteDocuments(firestore, locks),
  );
}

/**
 * Ends the links, and deletes the documents, that have expired at `nowMs`.
 *
 * @param {import('..').ServerServices} services
 */
async function purgeRelay(services, nowMs) {
  await deleteOldEnvelopes(services.firestore, nowMs);
  await applyPendingUnlinks(services);
  await unlinkIdleChannels(services, nowMs);
  await deleteEndedChannels(services.firestore, nowMs);
  await deleteIdleLocks(services.firestore, nowMs);
}

module.exports = { purgeRelay };
