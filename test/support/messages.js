import { hasFields } from './hasFields';
import { waitUntil } from './waitUntil';

/** Returns the Inbox's conversations once all of them are loaded. */
export async function listConversations(receiver) {
  const { inbox } = receiver.messages;
  if (!inbox.getState().isLoaded) {
    await receiver.messages.loadViews();
  }
  await waitUntil(() => inbox.getState().isComplete);
  return inbox.getState().conversations;
}

async function listThreadMessages({ messages }, conversationId) {
  const thread = messages.openThread(
    messages.getConversationKey(conversationId),
  );
  try {
    await waitUntil(() => thread.store.getState().isLoaded);
    while (thread.store.getState().hasOlder) {
      await thread.loadOlder();
    }
    while (thread.store.getState().hasNewer) {
      await thread.loadNewer();
    }
    return thread.store.getState().messages;
  } finally {
    thread.close();
  }
}

/** Returns the messages of one conversation, or of all, oldest first. */
export async function listMessages(receiver, conversationId) {
  if (conversationId !== undefined) {
    return listThreadMessages(receiver, conversationId);
  }
  const conversations = await listConversations(receiver);
  const threads = await Promise.all(
    conversations.map(({ id }) => listThreadMessages(receiver, id)),
  );
  return threads
    .flat()
    .sort(
      (first, second) =>
        first.createdAt - second.createdAt || first.seq - second.seq,
    );
}

export async function listBodies(receiver, conversationId) {
  return (await listMessages(receiver, conversationId)).map(({ body }) => body);
}

/** Returns the first message that has all of `expectedFields`. */
export function waitForMessage(receiver, expectedFields) {
  return waitUntil(async () =>
    (await listMessages(receiver)).find(message =>
      hasFields(message, expectedFields),
    ),
  );
}

/** Returns all messages once there are at least `expectedCount`. */
export function waitForMessageCount(receiver, expectedCount) {
  return waitUntil(async () => {
    const messages = await listMessages(receiver);
    return messages.length >= expectedCount && messages;
  });
}

/** Returns the reply with `messageId` once it is delivered or failed. */
export function waitForFinalStatus(receiver, messageId) {
  return waitUntil(async () =>
    (await listMessages(receiver)).find(
      ({ id, status }) =>
        id === messageId && ['delivered', 'failed'].includes(status),
    ),
  );
}
