import { isReplyableAddress } from '../utils/address';
import { convertDigitsToAscii } from '../utils/digits';
import {
  buildNotification,
  formatParty,
  isPreviewEnabled,
} from './notification';

const MAX_PREVIEW_COUNT = 5;
const MAX_PREVIEW_LENGTH = 320;
const MAX_SUMMARY_KEY_COUNT = 50;

export const GENERIC_TAG = 'generic';
export const SUMMARY_TAG = 'summary';

/**
 * New messages of one conversation.
 *
 * @typedef {object} MessageGroup
 * @property {string} conversationKey
 * @property {import('../types/ModelTypes').Conversation} conversation
 * @property {import('../types/ModelTypes').Message[]} messages Newest first.
 */

function truncateBody(body) {
  const characters = [...body];
  return characters.length > MAX_PREVIEW_LENGTH
    ? `${characters.slice(0, MAX_PREVIEW_LENGTH).join('')}…`
    : body;
}

/** A later text with a number may hold a new code that was not detected, so it ends the offer. */
function getCurrentCode(messages, previousCode) {
  const message = messages.find(
    ({ body, detectedCode }) =>
      detectedCode || /\d/.test(convertDigitsToAscii(body)),
  );
  return message ? message.detectedCode : previousCode;
}

function listActions(runtime, conversation, code) {
  const { t } = runtime.i18n;
  const { isAppLockEnabled } = runtime.store.getState().settings;
  const actions = [];
  if (code) {
    actions.push({
      id: 'copy_code',
      label: t('notifications.actions.copyCode'),
    });
  }
  // An inline reply would bypass the app lock.
  if (!isAppLockEnabled && isReplyableAddress(conversation.address, null)) {
    actions.push({
      id: 'reply',
      label: t('notifications.actions.reply'),
      textInput: {
        placeholder: t('notifications.actions.replyPlaceholder'),
        submitLabel: t('notifications.actions.send'),
      },
    });
  }
  actions.push({ id: 'mark_read', label: t('notifications.actions.markRead') });
  return actions;
}

/**
 * @param {import('../types/RuntimeTypes').Runtime} runtime
 * @param {MessageGroup} group
 * @param {import('../types/NotificationTypes').AppNotification} [previous] The conversation's notification on display.
 */
export function buildConversationNotification(runtime, group, previous) {
  const { t } = runtime.i18n;
  const { conversationKey, conversation, messages } = group;
  const messageCount = messages.length + (previous?.messageCount ?? 0);
  const withoutPreview = buildNotification(runtime, {
    tag: conversationKey,
    kind: 'conversation',
    title: t('notifications.newTexts', { count: messageCount }),
    body: t('notifications.openToRead'),
    conversationKeys: [conversationKey],
    messageCount,
  });
  if (!isPreviewEnabled(runtime)) {
    return withoutPreview;
  }

  const previews = [
    ...messages.map(message => truncateBody(message.body)),
    ...(previous?.previews ?? []),
  ].slice(0, MAX_PREVIEW_COUNT);
  const code = getCurrentCode(messages, previous?.code ?? null);
  return {
    ...withoutPreview,
    title: formatParty(runtime, conversation),
    body: previews.join('\n'),
    actions: listActions(runtime, conversation, code),
    previews,
    code,
  };
}

/**
 * @param {import('../types/RuntimeTypes').Runtime} runtime
 * @param {MessageGroup[]} groups Newest first.
 * @param {import('../types/NotificationTypes').AppNotification} [previous] The summary of the backlog's earlier batches.
 */
export function buildSummaryNotification(runtime, groups, previous) {
  const { t } = runtime.i18n;
  const messageCount =
    groups.flatMap(group => group.messages).length +
    (previous?.messageCount ?? 0);
  const conversationKeys = [
    ...new Set([
      ...groups.map(group => group.conversationKey),
      ...(previous?.conversationKeys ?? []),
    ]),
  ];
  const sendersKey =
    conversationKeys.length === 1
      ? 'notifications.fromSender'
      : 'notifications.fromSenders';
  return buildNotification(runtime, {
    tag: SUMMARY_TAG,
    kind: 'summary',
    title: t('notifications.newTexts', { count: messageCount }),
    body: isPreviewEnabled(runtime)
      ? t(sendersKey, { name: formatParty(runtime, groups[0].conversation) })
      : t('notifications.openToRead'),
    isSilent: previous !== undefined,
    createdAt: previous?.createdAt ?? runtime.getTimeMs(),
    conversationKeys: conversationKeys.slice(0, MAX_SUMMARY_KEY_COUNT),
    messageCount,
  });
}

/** @param {'syncFailed' | 'upToDate'} outcome Of a push that showed nothing else. */
export function buildGenericNotification(runtime, outcome) {
  return buildNotification(runtime, {
    tag: GENERIC_TAG,
    kind: 'generic',
    title: runtime.i18n.t(`notifications.${outcome}.title`),
    body: runtime.i18n.t(`notifications.${outcome}.body`),
    isSilent: outcome === 'upToDate',
  });
}
