import { REPLY_TIMEOUT_MS, RESULT_TIMEOUT_MS } from '../../src/protocol/limits';
import {
  advanceTime,
  getServerTimeMs,
  linkDevices,
  listMessages,
} from '../support';
import { createFaultyDevice } from './faultyDevice';
import { createModel } from './model';

export const ADDRESS = '+12025550119';

/** A message that is still missing after this many `exchangeEnvelopes` is lost. */
const MAX_EXCHANGE_COUNT = 12;

/** From this exchange on, time is advanced so that timeouts and backoffs end. */
const EXCHANGES_BEFORE_TIMEOUTS = 3;

/** Reports to the model each failure that `device` would show. */
function watchFailures(system, device) {
  const { messages } = device.receiver;
  const thread = messages.openThread(messages.getConversationKey(ADDRESS));
  thread.store.subscribe(state =>
    state.messages
      .filter(message => message.status === 'failed')
      .forEach(message => system.model.recordShownFailure(device, message)),
  );
}

/** Links one sharer to two receivers. */
export async function createSystem() {
  const sharerDevice = await createFaultyDevice({ platform: 'android' });
  const receiverDevices = [
    await createFaultyDevice({ platform: 'ios' }),
    await createFaultyDevice({ platform: 'web' }),
  ];
  const system = {
    sharerDevice,
    receiverDevices,
    devices: [sharerDevice, ...receiverDevices],
    channelIds: [],
    model: createModel(),
  };
  for (const device of receiverDevices) {
    system.channelIds.push(await linkDevices(sharerDevice, device));
    watchFailures(system, device);
  }
  const { sms } = sharerDevice.fakes;
  sms.sendSms = request => {
    system.model.recordRadioCall(request, getServerTimeMs());
    return sms.service.sendSms(request);
  };
  return system;
}

export async function restartDevice(system, device) {
  await device.restartProcess({ isStarted: false });
  await device.runUntilKilled(() => device.runtime.start());
  if (device.isAlive() && device.receiver) {
    watchFailures(system, device);
  }
}

async function endFaults(system) {
  for (const device of system.devices) {
    device.clearPlannedFaults();
    if (!device.fakes.network.isOnline()) {
      device.fakes.network.setOnline(true);
    }
    if (!device.isAlive()) {
      await restartDevice(system, device);
    }
  }
  await system.sharerDevice.sharer.setPaused(false);
}

/** Sends the probe of an opening receiver, after which both sides upload what is missing. */
function exchangeEnvelopes({ receiverDevices }) {
  return Promise.all(
    receiverDevices.map(({ receiver }) => receiver.testConnection()),
  );
}

async function findViolations({ model, receiverDevices }) {
  const messageLists = await Promise.all(
    receiverDevices.map(({ receiver }) => listMessages(receiver)),
  );
  const listBodies = (messages, isMatch) =>
    messages.filter(isMatch).map(message => message.body);
  return {
    ...model.findViolations(
      messageLists.map(messages =>
        listBodies(messages, ({ direction }) => direction === 'in'),
      ),
    ),
    stillQueued: listBodies(
      messageLists.flat(),
      ({ status }) => status === 'queued',
    ),
  };
}

/** Ends every fault, exchanges envelopes until none is missing, and returns the violations. */
export async function settleSystem(system) {
  await endFaults(system);
  let violations;
  for (
    let exchangeCount = 1;
    exchangeCount <= MAX_EXCHANGE_COUNT;
    exchangeCount++
  ) {
    await exchangeEnvelopes(system);
    violations = await findViolations(system);
    if (violations.lost.length === 0 && violations.stillQueued.length === 0) {
      break;
    }
    if (exchangeCount >= EXCHANGES_BEFORE_TIMEOUTS) {
      await advanceTime(REPLY_TIMEOUT_MS + RESULT_TIMEOUT_MS);
    }
  }
  return violations;
}

/** Starts the next schedule on the same links, with no messages. */
export async function resetSystem(system) {
  for (const { receiver } of system.receiverDevices) {
    await receiver.messages.clearMessages();
  }
  system.sharerDevice.fakes.sms.setResultMode('delivered');
  system.model = createModel();
}
