import { v4 as createUuid } from 'uuid';
import { isolateLeftToRight } from '../i18n/bidi';
import { formatAddress } from '../utils/address';
import { getRegionCode } from '../utils/sims';

/** @returns {import('../types/NotificationTypes').AppNotification} `fields` over the defaults. */
export function buildNotification(runtime, fields) {
  const channelId = fields.kind === 'alert' ? 'alerts' : 'messages';
  return {
    id: createUuid(),
    channel: {
      id: channelId,
      name: runtime.i18n.t(`notifications.channels.${channelId}`),
    },
    actions: [],
    isSilent: false,
    isPersistent: false,
    createdAt: runtime.getTimeMs(),
    conversationKeys: [],
    messageCount: 0,
    previews: [],
    code: null,
    ...fields,
  };
}

export function isPreviewEnabled(runtime) {
  return runtime.store.getState().settings.isPreviewEnabled;
}

function getHomeRegionCode(runtime) {
  const { receiver, sharer } = runtime.store.getState();
  const phone = receiver?.store.getState().phone ?? sharer?.store.getState();
  return getRegionCode(phone?.sims ?? [], null);
}

/** Returns the contact name, or else the address, kept left to right. */
export function formatParty(runtime, { displayName, address }) {
  if (displayName) {
    return displayName;
  }
  return address
    ? isolateLeftToRight(formatAddress(address, getHomeRegionCode(runtime)))
    : runtime.i18n.t('notifications.unknownSender');
}
