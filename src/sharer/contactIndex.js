import { normalizeAddress } from '../utils/address';
import { splitIntoChunks } from '../utils/chunks';
import { SECOND_MS } from '../utils/durations';
import { createEmitter } from '../utils/emitter';

/** Contacts are indexed in chunks of this size, so that a text can pass between two. */
const CHUNK_SIZE = 50;

/** An account sync fires many change events in a row. */
const RELOAD_DEBOUNCE_MS = SECOND_MS;

/** Keeps a page of contacts within the size limit of an envelope. */
const MAX_FIELD_LENGTH = 100;

/**
 * Maps normalised numbers to contact names, in memory. A lookup never waits:
 * it finds nothing until the first load has finished.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function createContactIndex({ scope, services }) {
  const loadEmitter = createEmitter();
  let source = null;
  let contacts = null;
  let namesByRegion = new Map();
  let unsubscribeFromContacts = null;
  scope.addCleanup(() => unsubscribeFromContacts?.());

  async function readContacts() {
    unsubscribeFromContacts ??= services.contacts.onChange(() =>
      loadTask.scheduleRun(RELOAD_DEBOUNCE_MS),
    );
    return (await services.contacts.listContacts())
      .map(({ name, address }) => ({
        name: name.trim().slice(0, MAX_FIELD_LENGTH),
        address: address.trim(),
      }))
      .filter(
        ({ name, address }) =>
          name && address && address.length <= MAX_FIELD_LENGTH,
      );
  }

  async function indexNames(contactList, regionCode) {
    const names = new Map();
    for (const chunk of splitIntoChunks(contactList, CHUNK_SIZE)) {
      await new Promise(resolve => scope.startTimer(resolve, 0));
      for (const { name, address } of chunk) {
        const conversationId = normalizeAddress(address, regionCode);
        if (conversationId !== '' && !names.has(conversationId)) {
          names.set(conversationId, name);
        }
      }
    }
    return names;
  }

  const loadTask = scope.createTask('load_contacts', async () => {
    const { canReadContacts, regionCodes } = source;
    const nextContacts = canReadContacts ? await readContacts() : [];
    const nextNames = new Map();
    for (const regionCode of regionCodes) {
      nextNames.set(regionCode, await indexNames(nextContacts, regionCode));
    }
    contacts = nextContacts;
    namesByRegion = nextNames;
    loadEmitter.emit();
  });

  return {
    /** Loads the index again if the permission or a SIM's country has changed. */
    updateSource({ canReadContacts, sims }) {
      const simRegions =
        sims.length === 0 ? [null] : sims.map(sim => sim.regionCode);
      const nextSource = {
        canReadContacts,
        regionCodes: [...new Set(simRegions)],
      };
      if (JSON.stringify(nextSource) !== JSON.stringify(source)) {
        source = nextSource;
        loadTask.requestRun();
      }
    },
    isLoaded: regionCode => namesByRegion.has(regionCode),
    findName: (conversationId, regionCode) =>
      namesByRegion.get(regionCode)?.get(conversationId) ?? null,
    /** Returns null before the first load. */
    getContacts: () => contacts,
    onLoaded: loadEmitter.subscribe,
  };
}
