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

/**
 * Returns the device to its state after installation. Needs no storage key.
 *
 * @param {import('../types/ServiceTypes').Services} services
 */
export async function eraseDevice({ loadRelayClient, sms, storage }) {
  if (sms) {
    await eraseNativeState(sms);
  }
  // A new uid frees this device of the role and the links that it can no longer end.
  await (await loadRelayClient()).signOut();
  await storage.runExclusive(async () =>
    storage.removeMany(await storage.listKeys('')),
  );
}
