import { SmsModule } from '../../modules/sms';
import { wrapNativeEvent } from './nativeEvent';

const SLOT_INDEXES = [1, 2];

/** Converts the fields of Android's `SubscriptionInfo` to a `SimSlot`. */
function convertSubscription(subscription) {
  return {
    slotIndex: subscription.simSlotIndex + 1,
    // `carrierName` reads "No service" while the SIM has no signal.
    carrierLabel: subscription.displayName || subscription.carrierName || '',
    subscriptionId: subscription.subscriptionId,
    regionCode: subscription.countryIso?.toUpperCase() || null,
  };
}

async function listSims() {
  const subscriptions = await SmsModule.listSims();
  return subscriptions
    .map(convertSubscription)
    .filter(sim => SLOT_INDEXES.includes(sim.slotIndex));
}

/** @returns {import('../types/SmsTypes').SmsService} */
export function createSmsService() {
  return {
    getCaptureState: () => SmsModule.getCaptureState(),
    setLinkIds: linkIds => SmsModule.setLinkIds(linkIds),
    setPaused: isPaused => SmsModule.setPaused(isPaused),
    readEvents: maxCount => SmsModule.readEvents(maxCount),
    acknowledgeEvents: eventIds => SmsModule.acknowledgeEvents(eventIds),
    sendSms: request => SmsModule.sendSms(request),
    listSims,
    getSystemStatus: () => SmsModule.getSystemStatus(),
    onEventQueued: wrapNativeEvent(SmsModule, 'onEventQueued'),
    onPauseChanged: wrapNativeEvent(SmsModule, 'onPauseChanged'),
    onSimsChanged: wrapNativeEvent(SmsModule, 'onSimsChanged'),
  };
}
