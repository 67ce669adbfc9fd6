import { createStore } from 'zustand/vanilla';
import { startDailyPurge } from '../relay/dailyPurge';
import { createContactIndex } from './contactIndex';
import { createEventDrain } from './eventDrain';
import { createSmsForwarder } from './incomingSms';
import { createLinking } from './linking';
import { createLinks } from './links';
import { startMaintenance } from './maintenance';
import { createPause } from './pause';
import { readPhoneStatus } from './phoneStatus';
import { createReplySender } from './replySender';
import { createSendLedger } from './sendLedger';
import { startStatePublisher } from './statePublisher';

/**
 * Loads the sharer's stored state. Nothing is relayed before `startRelaying`.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @returns {Promise<{ sharer: import('../types/SharerTypes').Sharer, startRelaying: () => void }>}
 */
export async function loadSharer(core) {
  const phoneStatus = await readPhoneStatus(core.services);
  const store = createStore(() => ({
    ...phoneStatus,
    devices: [],
    linking: { step: 'idle' },
    lastRelayedAt: null,
    failedReply: null,
  }));

  function setFailedReply({
    sms: { messageId, address, displayName },
    failureReason,
  }) {
    store.setState({
      failedReply: { messageId, address, displayName, failureReason },
    });
  }

  const pause = createPause(core, store);
  const contactIndex = createContactIndex(core);
  const links = createLinks(core, {
    store,
    onReplies: (...replyArguments) =>
      replySender.acceptReplies(...replyArguments),
  });
  const linking = createLinking(core, { links, store });
  const ledger = createSendLedger(core, { links, onFailure: setFailedReply });
  const replySender = createReplySender(core, { ledger, links, pause, store });
  const smsForwarder = createSmsForwarder(core, { contactIndex, links });
  const drainTask = await createEventDrain(core, {
    links,
    replySender,
    smsForwarder,
    store,
  });
  await links.loadLinks();

  async function refreshPhoneStatus() {
    store.setState(await readPhoneStatus(core.services));
    contactIndex.updateSource(store.getState());
  }

  async function purgeRecords(serverTimeMs) {
    await ledger.removeExpired(serverTimeMs);
    for (const session of links.listSessions()) {
      await session.removeExpiredEnvelopes(serverTimeMs);
    }
  }

  // The daily purge needs a link to measure server time.
  const ledgerClearTask = core.scope.createTask('clear_ledger', () =>
    core.database.runTransaction(async transaction => {
      if (store.getState().devices.length === 0) {
        await ledger.removeAllSends(transaction);
      }
    }),
  );

  function startRelaying() {
    core.scope.addCleanup(
      core.services.sms.onEventQueued(drainTask.requestRun),
    );
    drainTask.requestRun();
    links.listSessions().forEach(session => session.startListening());
    contactIndex.updateSource(store.getState());
    replySender.sendWaitingReplies();
    linking.withdrawAbandonedCode();
    startStatePublisher(core, { contactIndex, links, pause, store });
    startMaintenance(core, { drainTask, links, refreshPhoneStatus, store });
    startDailyPurge(core, purgeRecords);
    core.scope.addCleanup(links.onLinkRemoved(ledgerClearTask.requestRun));
    ledgerClearTask.requestRun();
  }

  const sharer = {
    store,
    createLinkCode: linking.createLinkCode,
    confirmLink: linking.confirmLink,
    cancelLinking: linking.cancelLinking,
    setPaused: pause.setPaused,
    unlinkDevice: channelId =>
      links.removeLink(channelId, { shouldNotifyPeer: true }),
    refreshPhoneStatus,
    dismissFailedReply: () => store.setState({ failedReply: null }),
  };
  return { sharer, startRelaying };
}
