import { getLinkErrorReason } from '../relay/linkErrors';
import { startHandshake } from './handshake';

const UNCONFIRMED_KEY = 'sharer/unconfirmedChannel';

/**
 * Runs one handshake at a time, and withdraws every channel that the user did
 * not confirm, so that no receiver is left waiting on it.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 */
export function createLinking(core, { links, store }) {
  const { database, unlinkOutbox } = core;
  const setLinking = linking => store.setState({ linking });
  let handshakeScope = null;
  let handshake = null;

  async function withdrawChannel(transaction) {
    const channel = await transaction.get(UNCONFIRMED_KEY);
    if (channel === null) {
      return;
    }
    // A kill during `confirmLink` can leave this record beside the confirmed link.
    if (!links.findSession(channel.channelId)) {
      await unlinkOutbox.addEntry(
        transaction,
        { ...channel, role: 'sharer', linkId: null },
        null,
      );
    }
    transaction.remove(UNCONFIRMED_KEY);
  }

  const withdrawalTask = core.scope.createTask('withdraw_link_code', () =>
    database.runTransaction(async transaction => {
      if (handshakeScope === null || handshakeScope.isClosed()) {
        await withdrawChannel(transaction);
      }
    }),
  );

  async function createLinkCode() {
    handshakeScope?.close();
    const scope = core.scope.createChild();
    handshakeScope = scope;
    scope.addCleanup(withdrawalTask.requestRun);
    setLinking({ step: 'creating' });
    // Lets the screen draw before the key pair, which is slow without a JIT, is generated.
    await new Promise(resolve => core.services.clock.startTimer(resolve, 0));
    if (scope.isClosed()) {
      return;
    }
    const saveChannel = channel =>
      database.runTransaction(async transaction => {
        if (!scope.isClosed()) {
          await withdrawPrevious(transaction, channel);
          transaction.set(UNCONFIRMED_KEY, channel);
        }
      });
    handshake = startHandshake(
      { ...core, scope },
      { saveChannel, onStateChange: setLinking },
    );
  }

  async function withdrawPrevious(transaction, channel) {
    const previous = await transaction.get(UNCONFIRMED_KEY);
    if (previous?.channelId !== channel.channelId) {
      await withdrawChannel(transaction);
    }
  }

  async function storeLink(transaction) {
    if (store.getState().linking.step !== 'confirming') {
      return;
    }
    const { link, sharedKey } = handshake.getResult();
    await links.addLink(transaction, link, sharedKey);
    transaction.remove(UNCONFIRMED_KEY);
    transaction.afterCommit(() =>
      endLinking({
        step: 'linked',
        deviceName: link.name,
        platform: link.platform,
      }),
    );
  }

  function endLinking(linking) {
    handshakeScope?.close();
    handshake = null;
    setLinking(linking);
  }

  return {
    withdrawAbandonedCode: withdrawalTask.requestRun,
    createLinkCode,
    confirmLink: () =>
      database.runTransaction(storeLink).catch(error =>
        endLinking({
          step: 'failed',
          errorReason: getLinkErrorReason(error),
        }),
      ),
    cancelLinking: async () => endLinking({ step: 'idle' }),
  };
}
