import { mergeReadMarkers } from '../protocol/readMarkers';
import { createLinkSession } from '../relay/linkSession';

/**
 * The sharer's end of one link.
 *
 * @param {import('../types/RuntimeTypes').Core} core
 * @param {import('../relay/linkStorage').Link & { linkedAt: number }} link
 * @param {object} dependencies
 * @param {import('../types/RuntimeTypes').Store<object>} dependencies.store
 * @param {() => import('../relay/linkSession').LinkSession[]} dependencies.listSessions
 * @param {(transaction: object, replies: object[], channelId: string) => Promise<void>} dependencies.onReplies
 * @param {() => Promise<void>} dependencies.removeLink
 * @param {() => void} dependencies.onBroken
 */
export function createSharerSession(
  core,
  link,
  { store, listSessions, onReplies, removeLink, onBroken },
) {
  const { channelId } = link;
  const listOtherSessions = () =>
    listSessions().filter(other => other !== session);
  const removalTask = core.scope.createTask('remove_link', removeLink);

  /** Returns what the other receivers have read, of the texts that this one got. */
  async function collectReadMarkers(transaction) {
    const markers = [];
    for (const other of listOtherSessions()) {
      const presence = await other.getPeerPresence(transaction);
      markers.push(...(presence?.readMarkers ?? []));
    }
    return mergeReadMarkers(
      markers.filter(marker => marker.createdAt >= link.linkedAt),
    );
  }

  const session = createLinkSession(core, link, {
    applyEnvelopes: (transaction, envelopes) =>
      onReplies(
        transaction,
        envelopes.map(({ payload }) => payload),
        channelId,
      ),
    async applyPeerPresence(transaction, presence, previous) {
      if (presence.probeCount > (previous?.probeCount ?? 0)) {
        core.services.foregroundService.extendWakeLock();
        transaction.afterCommit(session.publishPresence);
      }
      if (
        JSON.stringify(presence.readMarkers) !==
        JSON.stringify(previous?.readMarkers ?? [])
      ) {
        listOtherSessions().forEach(other =>
          transaction.afterCommit(other.schedulePresence),
        );
      }
    },
    getPresenceFields: async transaction => ({
      probeCount: (await session.getPeerPresence(transaction))?.probeCount ?? 0,
      battery: store.getState().battery,
      readMarkers: await collectReadMarkers(transaction),
    }),
    onChannelChange: () => stateTask.requestRun(),
    onUnlinked: removalTask.requestRun,
    onBroken,
  });

  // The relay's state follows this phone's, never the other way round.
  const stateTask = session.scope.createTask('set_link_state', async () => {
    const channel = session.getChannel();
    const state = store.getState().isPaused ? 'paused' : 'active';
    if (channel === null || channel.state === state) {
      return;
    }
    try {
      await (await session.getClient()).setLinkState({ channelId, state });
    } catch (error) {
      if (error.reason !== 'expired') {
        throw error;
      }
      removalTask.requestRun();
    }
  });
  session.scope.addCleanup(
    store.subscribe((state, previous) => {
      if (state.isPaused !== previous.isPaused) {
        stateTask.requestRun();
      }
    }),
  );

  return session;
}
