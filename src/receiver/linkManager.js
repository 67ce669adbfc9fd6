import { shallow } from 'zustand/vanilla/shallow';
import { getLinkErrorReason } from '../relay/linkErrors';
import { HANDSHAKE_KEY_NAME, RECEIVER_LINK_KEY } from '../storage/keyNames';
import { AppError } from '../utils/AppError';
import { createLinkRecord, isLinked, NO_LINK } from './linkRecord';
import { createReceiverSession } from './receiverSession';
import { redeemLinkCode } from './redeemLinkCode';

/** @type {import('../types/ReceiverTypes').PhoneState} */
export const UNKNOWN_PHONE = {
  name: null,
  reachability: 'checking',
  lastSeenAt: null,
  battery: null,
  isPaused: false,
  sims: [],
  issues: [],
  contactRevision: 0,
  isSyncing: true,
};

/**
 * Keeps one session open for whichever link is stored. It follows the record,
 * so linking or unlinking in another tab takes effect here too.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export async function loadLinkManager(
  core,
  { store, messages, getPushToken, onMessagesReceived },
) {
  const { database, scope, services } = core;
  const linkRecord = createLinkRecord(core, messages);
  const wipeTask = scope.createTask('wipe_link', linkRecord.wipeEndedLink);
  let record = NO_LINK;
  let session = null;
  let endTask = null;

  function publishLinkState() {
    const { checkNumber, endReason } = record;
    const status = isLinked(record) ? record.status : 'none';
    store.setState({
      link: {
        status: session?.isBroken() ? 'broken' : status,
        checkNumber,
        endReason,
      },
    });
  }

  function updatePhone(changes) {
    const { phone } = store.getState();
    const nextPhone = { ...phone, ...changes };
    if (!shallow(phone, nextPhone)) {
      store.setState({ phone: nextPhone });
    }
  }

  function endLinkWithRetries({ channelId }, endReason) {
    endTask = scope.createTask('end_link', () =>
      linkRecord.endLink(channelId, endReason),
    );
    endTask.requestRun();
  }

  function openSession(link) {
    return createReceiverSession(core, link, {
      messages,
      getPushToken,
      onMessagesReceived,
      activateLink: linkRecord.activateLink,
      onPhoneChange: updatePhone,
      onUnlinked: () =>
        endLinkWithRetries(
          link,
          record.status === 'pending' ? 'cancelled' : 'unlinked',
        ),
      onBroken: publishLinkState,
    });
  }

  function replaceSession(link) {
    session?.scope.close();
    session = link && openSession(link);
    store.setState({ phone: UNKNOWN_PHONE });
    if (session) {
      const { loadPhoneState } = session;
      // Another tab can have stored the phone's state while this one was suspended.
      session.scope
        .createTask('load_phone_state', () =>
          database.runTransaction(loadPhoneState),
        )
        .requestRun();
      session.startListening();
    }
  }

  /** Starts the work that belongs to the record's status. */
  function enterStatus() {
    if (record.status === 'wiping') {
      wipeTask.requestRun();
    } else if (record.status === 'active') {
      session.startProbing();
      session.uploadPushToken();
    }
  }

  function handleRecord(nextRecord) {
    const previousStatus = record.status;
    record = nextRecord ?? NO_LINK;
    const link = isLinked(record) ? record.link : null;
    const isOtherLink = link?.channelId !== session?.link.channelId;
    if (isOtherLink) {
      replaceSession(link);
    }
    if (isOtherLink || record.status !== previousStatus) {
      enterStatus();
    }
    publishLinkState();
  }

  async function linkWithCode(text) {
    try {
      const { link, sharedKey } = await redeemLinkCode(core, text);
      await linkRecord.wipeOtherLink(link.channelId);
      await linkRecord.storePendingLink(link, sharedKey);
      await services.secureStorage.removeItem(HANDSHAKE_KEY_NAME);
    } catch (cause) {
      throw new AppError(getLinkErrorReason(cause), cause.message, { cause });
    }
  }

  async function unlinkDevice() {
    await linkRecord.endLink(session?.link.channelId, null);
    await linkRecord.wipeEndedLink();
  }

  /** Ends a pending link once the server would refuse to activate it. */
  function expirePendingLink() {
    const channel = session?.isConnected() ? session.getChannel() : null;
    const isExpired =
      channel?.state === 'pending' &&
      core.serverClock.getLowerBoundMs() > channel.expiresAtServer;
    if (record.status === 'pending' && isExpired) {
      endLinkWithRetries(record.link, 'expired');
    }
  }

  await database.runTransaction(async transaction => {
    record = await linkRecord.getRecord(transaction);
    session = isLinked(record) ? openSession(record.link) : null;
    await session?.loadPhoneState(transaction);
    scope.addCleanup(database.onRecordChange(RECEIVER_LINK_KEY, handleRecord));
  });
  publishLinkState();

  return {
    resumeStoredLink() {
      session?.startListening();
      enterStatus();
    },
    /** @returns {import('./receiverSession').ReceiverSession | null} */
    getSession: () => session,
    async waitForLinkChanges() {
      await endTask?.waitUntilIdle();
      await wipeTask.waitUntilIdle();
    },
    linkWithCode,
    unlinkDevice,
    expirePendingLink,
    dismissEndReason: linkRecord.dismissEndReason,
  };
}
