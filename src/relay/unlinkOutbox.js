import { generateKey } from '../protocol/cipher';
import { sealEnvelope } from '../protocol/envelope';

const UNLINK_OUTBOX_KEY = 'unlinkOutbox';

/** No envelope follows `unlink`, and no device reads its `seq`. */
const UNLINK_SEQ = 1;

/** @typedef {Awaited<ReturnType<typeof startUnlinkOutbox>>} UnlinkOutbox */

/**
 * Holds `unlink` envelopes apart from their links' records, so that they are
 * still uploaded after those are deleted.
 *
 * @param {Pick<import('../types/RuntimeTypes').Core, 'scope' | 'database' | 'connection'>} core
 * @param {(hasEntries: boolean) => void} onChange
 */
export async function startUnlinkOutbox(
  { scope, database, connection },
  onChange,
) {
  const getEntries = async transaction =>
    (await transaction.get(UNLINK_OUTBOX_KEY)) ?? [];

  async function uploadEntry({ role, channelId, uid: linkUid, envelope }) {
    const { client, uid } = await connection.signIn();
    if (uid !== linkUid) {
      return;
    }
    try {
      if (role === 'receiver') {
        // Otherwise the server would wake this device for its own `unlink`.
        await client.deletePushToken(channelId, uid);
      }
      await client.addEnvelopes(channelId, [envelope]);
    } catch (error) {
      if ((await client.fetchChannel(channelId)) !== null) {
        throw error;
      }
    }
  }

  const uploadTask = scope.createTask('upload_unlink', async () => {
    const [entry] = await database.runTransaction(getEntries);
    if (!entry) {
      return;
    }
    await uploadEntry(entry);
    await database.runTransaction(async transaction => {
      const entries = await getEntries(transaction);
      transaction.set(
        UNLINK_OUTBOX_KEY,
        entries.filter(({ channelId }) => channelId !== entry.channelId),
      );
    });
  });

  function handleEntries(entries) {
    onChange(entries?.length > 0);
    uploadTask.requestRun();
  }

  scope.addCleanup(database.onRecordChange(UNLINK_OUTBOX_KEY, handleEntries));
  handleEntries(await database.runTransaction(getEntries));

  return {
    /**
     * Only the server acts on `unlink`, so a random key serves when
     * `sharedKey` is null.
     */
    async addEntry(transaction, { role, channelId, linkId, uid }, sharedKey) {
      const envelope = sealEnvelope(
        { sharedKey: sharedKey ?? generateKey(), linkId, senderRole: role },
        { type: 'unlink', seq: UNLINK_SEQ, payload: {} },
      );
      const entries = await getEntries(transaction);
      transaction.set(UNLINK_OUTBOX_KEY, [
        ...entries,
        { role, channelId, uid, envelope },
      ]);
    },
  };
}
