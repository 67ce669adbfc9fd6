import { splitIntoChunks } from '../utils/chunks';

const PUBLISHED_RECORD = 'publishedState';
const CONTACT_PAGE_SIZE = 75;
const NO_CONTACTS = [];

function createContactPages(contacts) {
  const pages =
    contacts.length === 0 ? [[]] : splitIntoChunks(contacts, CONTACT_PAGE_SIZE);
  return pages.map((page, pageIndex) => ({
    type: 'status',
    payload: {
      kind: 'contact_page',
      pageIndex,
      pageCount: pages.length,
      contacts: page,
    },
  }));
}

/**
 * Keeps every receiver's copy of the phone's state current. Each link stores a
 * digest of what it was last sent per topic, and gets the topics that differ.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function startStatePublisher(
  core,
  { contactIndex, links, pause, store },
) {
  const { database, scope, settings } = core;
  const contactTopics = new WeakMap();

  async function createTopic(transaction, name, envelopes) {
    const hashes = await transaction.mapInSlices(envelopes, envelope =>
      database.hashKey(JSON.stringify(envelope)),
    );
    return { name, envelopes, digest: database.hashKey(hashes.join()) };
  }

  /** Returns null while the contacts are still loading. */
  async function getContactTopic(transaction) {
    const { isContactSharingEnabled } = settings.getState();
    const contacts = isContactSharingEnabled
      ? contactIndex.getContacts()
      : NO_CONTACTS;
    if (contacts === null) {
      return null;
    }
    if (!contactTopics.has(contacts)) {
      contactTopics.set(
        contacts,
        await createTopic(
          transaction,
          'contacts',
          createContactPages(contacts),
        ),
      );
    }
    return contactTopics.get(contacts);
  }

  async function listTopics(transaction) {
    const pauseState = await pause.syncState(transaction);
    const { issues, sims } = store.getState();
    // `sim_list` opens a new receiver's Inbox, so it follows what a reply depends on.
    return [
      await createTopic(transaction, 'pause', [
        { type: 'pause', payload: pauseState },
      ]),
      await createTopic(transaction, 'issues', [
        { type: 'status', payload: { kind: 'issues', issues } },
      ]),
      await createTopic(transaction, 'sims', [
        { type: 'sim_list', payload: { sims } },
      ]),
      await getContactTopic(transaction),
    ].filter(topic => topic !== null);
  }

  async function publishToLink(transaction, session) {
    if (!(await session.verifyIntact(transaction))) {
      return;
    }
    const recordKey = session.linkStorage.getRecordKey(PUBLISHED_RECORD);
    for (const { name, envelopes, digest } of await listTopics(transaction)) {
      const published = (await transaction.get(recordKey)) ?? {};
      if (published[name]?.digest === digest) {
        continue;
      }
      // An offline receiver must not get a version that has been replaced.
      await session.cancelEnvelopes(transaction, published[name]?.seqs ?? []);
      const seqs = [];
      for (const { type, payload } of envelopes) {
        seqs.push(await session.sendEnvelope(transaction, type, payload));
      }
      transaction.set(recordKey, { ...published, [name]: { digest, seqs } });
    }
  }

  const task = scope.createTask('publish_state', async () => {
    for (const session of links.listSessions()) {
      await database.runTransaction(transaction =>
        publishToLink(transaction, session),
      );
    }
  });

  scope.addCleanup(
    store.subscribe((state, previous) => {
      if (
        ['isPaused', 'issues', 'sims'].some(
          name => state[name] !== previous[name],
        )
      ) {
        task.requestRun();
      }
    }),
  );
  scope.addCleanup(links.onLinkAdded(task.requestRun));
  scope.addCleanup(contactIndex.onLoaded(task.requestRun));
  scope.addCleanup(settings.subscribe(task.requestRun));
  task.requestRun();
}
