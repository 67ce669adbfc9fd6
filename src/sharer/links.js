import { createLinkStorage } from '../relay/linkStorage';
import { PEER_PRESENCE_RECORD } from '../relay/presence';
import { createEmitter } from '../utils/emitter';
import { createSharerSession } from './sharerSession';

const LINK_KEY_PREFIX = 'sharer/links/';

/** @typedef {ReturnType<typeof createLinks>} Links */

/**
 * The sharer's confirmed links: their records, their sessions, the native
 * capture state and the `devices` list.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function createLinks(core, { store, onReplies }) {
  const { database, services, unlinkOutbox } = core;
  const additionEmitter = createEmitter();
  const removalEmitter = createEmitter();
  const sessions = new Map();

  const listSessions = () =>
    [...sessions.values()].filter(session => !session.scope.isClosed());
  const listLinkIds = () => listSessions().map(session => session.link.linkId);

  function updateDevice(channelId, changes) {
    store.setState(({ devices }) => ({
      devices: devices.map(device =>
        device.channelId === channelId ? { ...device, ...changes } : device,
      ),
    }));
  }

  function openSession(link, storedPresence) {
    const { channelId, linkId, linkedAt, name, platform } = link;
    const applyPresence = presence =>
      updateDevice(channelId, {
        name: presence.name,
        lastSeenAt: presence.lastSeenAt,
      });
    const session = createSharerSession(core, link, {
      store,
      listSessions,
      onReplies,
      removeLink: () => removeLink(channelId, { shouldNotifyPeer: false }),
      onBroken: () => updateDevice(channelId, { isBroken: true }),
    });
    sessions.set(channelId, session);
    const device = {
      channelId,
      linkId,
      linkedAt,
      name,
      platform,
      lastSeenAt: linkedAt,
      isBroken: false,
    };
    store.setState(({ devices }) => ({ devices: [...devices, device] }));
    if (storedPresence) {
      applyPresence(storedPresence);
    }
    session.onPeerPresence(applyPresence);
    return session;
  }

  function closeSession(channelId) {
    sessions.get(channelId).scope.close();
    sessions.delete(channelId);
    store.setState(({ devices }) => ({
      devices: devices.filter(device => device.channelId !== channelId),
    }));
    removalEmitter.emit();
  }

  function loadLinks() {
    return database.runTransaction(async transaction => {
      const records = await transaction.getMany(
        await transaction.listKeys(LINK_KEY_PREFIX),
      );
      const storedLinks = records
        .filter(link => link !== null)
        .sort((left, right) => left.linkedAt - right.linkedAt);
      for (const link of storedLinks) {
        const presenceKey = createLinkStorage(core, link).getRecordKey(
          PEER_PRESENCE_RECORD,
        );
        openSession(link, await transaction.get(presenceKey));
      }
      await services.sms.setLinkIds(listLinkIds());
    });
  }

  async function addLink(transaction, link, sharedKey) {
    await createLinkStorage(core, link).createRecords(transaction, sharedKey);
    transaction.set(LINK_KEY_PREFIX + link.channelId, link);
    await services.sms.setLinkIds([...listLinkIds(), link.linkId]);
    transaction.afterCommit(() => {
      openSession(link, null).startListening();
      additionEmitter.emit();
    });
  }

  async function deleteLink(transaction, channelId, { shouldNotifyPeer }) {
    if (!sessions.has(channelId)) {
      return;
    }
    const { link, linkStorage } = sessions.get(channelId);
    if (shouldNotifyPeer) {
      await unlinkOutbox.addEntry(
        transaction,
        link,
        await linkStorage.loadSharedKey(),
      );
    }
    await services.sms.setLinkIds(
      listLinkIds().filter(linkId => linkId !== link.linkId),
    );
    await linkStorage.deleteRecords(transaction);
    transaction.remove(LINK_KEY_PREFIX + channelId);
    transaction.afterCommit(() => closeSession(channelId));
  }

  async function removeLink(channelId, options) {
    try {
      await database.runTransaction(transaction =>
        deleteLink(transaction, channelId, options),
      );
    } catch (error) {
      // The device loses its access even when storage is too full to record that.
      sessions.get(channelId)?.markBroken();
      throw error;
    }
  }

  /** Returns the keys that `sendToLinks` reads, so that a caller can batch them with its own. */
  const listDeliveryKeys = () =>
    listSessions().map(session => session.linkStorage.deliveryKey);

  /** Adds an envelope to the outbox of each intact link that `isRecipient` accepts. */
  async function sendToLinks(transaction, isRecipient, { type, payload }) {
    for (const session of listSessions()) {
      if (
        isRecipient(session.link) &&
        (await session.verifyIntact(transaction))
      ) {
        await session.sendEnvelope(transaction, type, payload);
      }
    }
  }

  return {
    loadLinks,
    addLink,
    removeLink,
    sendToLinks,
    listDeliveryKeys,
    listSessions,
    findSession: channelId =>
      listSessions().find(session => session.link.channelId === channelId),
    onLinkAdded: additionEmitter.subscribe,
    onLinkRemoved: removalEmitter.subscribe,
  };
}
