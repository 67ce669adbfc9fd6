import { startReceiverNotifier } from '../notifications/receiverNotifier';
import { startSharerNotifier } from '../notifications/sharerNotifier';
import { loadReceiver } from '../receiver/receiver';
import { loadSharer } from '../sharer/sharer';

export { startUnlinkOutbox } from '../relay/unlinkOutbox';

async function startSharerRole(runtime, core) {
  const { sharer, startRelaying } = await loadSharer(core);
  startSharerNotifier({ runtime, sharer, scope: core.scope });
  startRelaying();
  return { sharer };
}

async function startReceiverRole(runtime, core) {
  const { receiver, startReceiving } = await loadReceiver(core);
  const notifier = startReceiverNotifier({
    runtime,
    receiver,
    scope: core.scope,
  });
  startReceiving();
  return { receiver, notifier };
}

/** Runs `role` until `core.scope` closes. Returns its part of the runtime's state. */
export async function startRole(role, runtime, core) {
  if (role === null) {
    return {};
  }
  return role === 'sharer'
    ? startSharerRole(runtime, core)
    : startReceiverRole(runtime, core);
}
