import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createTestDevice } from '../support';

const UPLOAD_FAULTS = {
  /** The relay accepts the upload and loses it. */
  dropped: async () => {},
  repeated: async upload => {
    await upload();
    await upload();
  },
  /** The relay stores the upload, and its response is lost. */
  unanswered: async upload => {
    await upload();
    throw new Error('the response was lost');
  },
};

export const UPLOAD_FAULT_NAMES = Object.keys(UPLOAD_FAULTS);

/** A test device whose storage writes can kill it and whose uploads can fail. */
export async function createFaultyDevice(options) {
  const storage = createFakeStorage();
  let plannedKill = null;
  let uploadFaultName = null;
  const killCallbacks = new Set();

  async function killProcess() {
    plannedKill = null;
    const termination = device.killProcess();
    killCallbacks.forEach(callback => callback());
    await termination;
  }

  for (const name of ['setMany', 'removeMany']) {
    const writeRows = storage[name];
    storage[name] = async rows => {
      if (plannedKill === null) {
        return writeRows(rows);
      }
      if (plannedKill.writeCount > 0) {
        plannedKill.writeCount -= 1;
        return writeRows(rows);
      }
      if (plannedKill.isAfterWrite) {
        await writeRows(rows);
      }
      return killProcess();
    };
  }

  const decorateRelayClient = relayClient => ({
    ...relayClient,
    addEnvelopes(...uploadArguments) {
      const upload = () => relayClient.addEnvelopes(...uploadArguments);
      const applyFault = UPLOAD_FAULTS[uploadFaultName];
      uploadFaultName = null;
      return applyFault ? applyFault(upload) : upload();
    },
  });

  const device = await createTestDevice({
    ...options,
    fakes: { storage },
    decorateRelayClient,
  });

  return Object.assign(device, {
    /** Lets `writeCount` storage writes pass, and kills the process at the next. */
    planKill(writeCount, isAfterWrite) {
      plannedKill = { writeCount, isAfterWrite };
    },
    planUploadFault(faultName) {
      uploadFaultName = faultName;
    },
    clearPlannedFaults() {
      plannedKill = null;
      uploadFaultName = null;
    },
    /** Settles like `callback`, or when the process is killed and leaves it pending. */
    runUntilKilled: callback =>
      new Promise((resolve, reject) => {
        killCallbacks.add(resolve);
        callback()
          .then(resolve, reject)
          .finally(() => killCallbacks.delete(resolve));
      }),
  });
}
