import * as fc from 'fast-check';
import { v4 as generateUuid } from 'uuid';
import { MAX_DOCUMENTS_PER_REQUEST } from '../../src/relay/uploader';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  deleteEnvelopes,
  getServerTimeMs,
  listMessages,
} from '../support';
import { UPLOAD_FAULT_NAMES } from './faultyDevice';
import { ADDRESS, restartDevice } from './system';

/** Index 0 is the sharer. It is listed twice, so it gets half of the faults. */
const DEVICE_INDEX = fc.constantFrom(0, 0, 1, 2);
const RECEIVER_INDEX = fc.constantFrom(0, 1);

/** The larger count is a backlog, which is uploaded in packed documents. */
const SMS_COUNT = fc.oneof(
  { weight: 9, arbitrary: fc.constant(1) },
  { weight: 1, arbitrary: fc.constant(MAX_DOCUMENTS_PER_REQUEST + 5) },
);

const runIfAlive = (device, callback) =>
  device.isAlive() && device.runUntilKilled(callback);

function recordTap({ model }, device, body, attemptNumber) {
  model.recordTap({
    device,
    body,
    attemptNumber,
    serverTimeMs: getServerTimeMs(),
  });
}

/** Each command has a relative `weight`, arbitraries for its `parameters`, and `execute`. */
const COMMANDS = {
  receiveSms: {
    weight: 8,
    parameters: { smsCount: SMS_COUNT },
    execute({ model, sharerDevice }, { smsCount }) {
      const { sms } = sharerDevice.fakes;
      for (let index = 0; index < smsCount; index += 1) {
        const body = `SMS ${generateUuid()}`;
        if (sms.receiveSms({ address: ADDRESS, body }) !== null) {
          model.recordCapturedSms(body);
        }
      }
    },
  },
  sendReply: {
    weight: 6,
    parameters: { receiverIndex: RECEIVER_INDEX },
    execute(system, { receiverIndex }) {
      const device = system.receiverDevices[receiverIndex];
      const body = `Reply ${generateUuid()}`;
      return runIfAlive(device, () => {
        recordTap(system, device, body, 1);
        return device.receiver.sendReply({
          address: ADDRESS,
          body,
          simSlot: 1,
        });
      });
    },
  },
  retryFailedReplies: {
    weight: 5,
    parameters: { receiverIndex: RECEIVER_INDEX },
    execute(system, { receiverIndex }) {
      const device = system.receiverDevices[receiverIndex];
      return runIfAlive(device, async () => {
        const messages = await listMessages(device.receiver, ADDRESS);
        const failedReplies = messages.filter(
          ({ status }) => status === 'failed',
        );
        for (const { id, body, attemptNumber } of failedReplies) {
          recordTap(system, device, body, attemptNumber + 1);
          await device.receiver.retryReply(id);
        }
      });
    },
  },
  planKill: {
    weight: 4,
    parameters: {
      deviceIndex: DEVICE_INDEX,
      writeCount: fc.nat(6),
      isAfterWrite: fc.boolean(),
    },
    execute: ({ devices }, { deviceIndex, writeCount, isAfterWrite }) =>
      devices[deviceIndex].planKill(writeCount, isAfterWrite),
  },
  restartKilledDevices: {
    weight: 4,
    parameters: {},
    async execute(system) {
      for (const device of system.devices.filter(({ isAlive }) => !isAlive())) {
        await restartDevice(system, device);
      }
    },
  },
  planUploadFault: {
    weight: 4,
    parameters: {
      deviceIndex: DEVICE_INDEX,
      faultName: fc.constantFrom(...UPLOAD_FAULT_NAMES),
    },
    execute: ({ devices }, { deviceIndex, faultName }) =>
      devices[deviceIndex].planUploadFault(faultName),
  },
  toggleNetwork: {
    weight: 3,
    parameters: { deviceIndex: DEVICE_INDEX },
    execute({ devices }, { deviceIndex }) {
      const { network } = devices[deviceIndex].fakes;
      network.setOnline(!network.isOnline());
    },
  },
  purgeRelay: {
    weight: 2,
    parameters: { receiverIndex: RECEIVER_INDEX },
    execute: ({ channelIds }, { receiverIndex }) =>
      deleteEnvelopes(channelIds[receiverIndex]),
  },
  setPaused: {
    weight: 2,
    parameters: { isPaused: fc.boolean() },
    execute: ({ sharerDevice }, { isPaused }) =>
      runIfAlive(sharerDevice, () => sharerDevice.sharer.setPaused(isPaused)),
  },
  setRadioResult: {
    weight: 2,
    parameters: {
      resultMode: fc.constantFrom(
        'delivered',
        'no_service',
        'no_service',
        'none',
      ),
    },
    execute: ({ sharerDevice }, { resultMode }) =>
      sharerDevice.fakes.sms.setResultMode(resultMode),
  },
  setClockSkew: {
    weight: 2,
    parameters: {
      deviceIndex: DEVICE_INDEX,
      skewMs: fc.constantFrom(0, -2 * HOUR_MS, 2 * HOUR_MS, 365 * DAY_MS),
    },
    execute: ({ devices }, { deviceIndex, skewMs }) =>
      devices[deviceIndex].fakes.clock.setSkew(skewMs),
  },
  advanceTime: {
    weight: 2,
    parameters: {
      durationMs: fc.constantFrom(4 * MINUTE_MS, 11 * MINUTE_MS, 25 * HOUR_MS),
    },
    execute: (_system, { durationMs }) => advanceTime(durationMs),
  },
};

/** `delayMs` varies how far the devices get before the next command. */
const STEP = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      delayMs: fc.constantFrom(0, 5, 20, 80),
      ...parameters,
    }),
  })),
);

export function generateSchedules({ seed, runCount }) {
  const schedule = fc.array(STEP, { minLength: 10, maxLength: 20 });
  return fc.sample(schedule, { seed, numRuns: runCount, unbiased: true });
}

export async function executeSchedule(system, schedule) {
  for (const step of schedule) {
    await COMMANDS[step.name].execute(system, step);
    await new Promise(resolve => setTimeout(resolve, step.delayMs));
  }
}
