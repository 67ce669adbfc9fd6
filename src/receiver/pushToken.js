/**
 * Returns the task that copies this device's push token to the relay.
 *
 * @param {import('../relay/linkSession').LinkSession} session
 * @param {() => string | null | undefined} getToken Undefined until the token is known.
 */
export function createPushTokenTask(session, getToken) {
  const { channelId, uid } = session.link;
  const recordKey = session.linkStorage.getRecordKey('uploadedPushToken');

  return session.scope.createTask('upload_push_token', async () => {
    const token = getToken();
    if (
      token === undefined ||
      token === (await session.database.readRecord(recordKey))
    ) {
      return;
    }
    const client = await session.getClient();
    if (token === null) {
      await client.deletePushToken(channelId, uid);
    } else {
      await client.writePushToken(channelId, uid, token);
    }
    await session.runTransaction(async transaction =>
      transaction.set(recordKey, token),
    );
  });
}
