import { dismissAllNotifications } from '../notifications/dismissAllNotifications';
import {
  getSharedKeyName,
  HANDSHAKE_KEY_NAME,
  LINK_RECORD_PREFIX,
} from '../storage/keyNames';

const EVENT_BATCH_SIZE = 100;

/** @param {import('../types/SmsTypes').SmsService} sms */
async function eraseNativeState(sms) {
  await sms.setLinkIds([]);
  await sms.setPaused(false);
  let events = await sms.readEvents(EVENT_BATCH_SIZE);
  while (events.length > 0) {
    await sms.acknowledgeEvents(events.map(event => event.eventId));
    events = await sms.readEvents(EVENT_BATCH_SIZE);
  }
}

/** Secure storage can't be listed, but each link's record keys contain its `channelId`. */
async function eraseLinkSecrets({ secureStorage, storage }) {
  const recordKeys = await storage.listKeys(LINK_RECORD_PREFIX);
  const channelIds = recordKeys.map(recordKey => recordKey.split('/')[1]);
  const secretNames = new Set([
    HANDSHAKE_KEY_NAME,
    getSharedKeyName({ role: 'receiver' }),
    ...channelIds.map(channelId =>
      getSharedKeyName({ role: 'sharer', channelId }),
    ),
  ]);
  for (const name of secretNames) {
    await secureStorage.removeItem(name);
  }
}

/**
 * Returns the device to its state after installation. It needs no storage key,
 * and the next start replaces that key.
 *
 * @param {import('../types/ServiceTypes').Services} services
 */
export async function eraseDevice(services) {
  const { loadRelayClient, notifications, sms, storage } = services;
  if (sms) {
    await eraseNativeState(sms);
  }
  await dismissAllNotifications(notifications);
  // The server ties the role and the links to the uid, so the device needs a new one.
  await (await loadRelayClient()).signOut();
  await storage.runExclusive(async () => {
    await eraseLinkSecrets(services);
    await storage.removeMany(await storage.listKeys(''));
  });
}
