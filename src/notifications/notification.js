import { v4 as createUuid } from 'uuid';
import { formatAddress } from '../utils/address';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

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

/** Returns the contact name, or else the address, kept left to right. */
export function formatParty(runtime, { displayName, address }) {
  if (displayName) {
    return displayName;
  }
  return address
    ? LEFT_TO_RIGHT_ISOLATE +
        formatAddress(address, null) +
        POP_DIRECTIONAL_ISOLATE
    : runtime.i18n.t('notifications.unknownSender');
}
