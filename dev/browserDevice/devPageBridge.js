import { getPageOrigin } from '../devices';

/** Returns what the control panel shows about this device. */
function readDeviceState({ runtime, fakes }) {
  const { sharer, receiver } = runtime.store.getState();
  return {
    isOnline: fakes.network.isOnline(),
    skewMs: fakes.clock.getSkewMs(),
    battery: fakes.device?.store.getState().battery,
    permissions: fakes.permissions.store.getState(),
    notifications: fakes.notifications.store.getState().shown,
    serviceNotification: fakes.foregroundService?.getNotification(),
    sms: fakes.sms?.store.getState(),
    linkCode: sharer?.store.getState().linking.fullCode,
    linkStatus: receiver?.store.getState().link.status,
  };
}

/** Calls `listener` whenever `readDeviceState` may have changed. */
function watchDeviceState({ runtime, fakes }, listener) {
  Object.values(fakes).forEach(fake => fake?.store?.subscribe(listener));
  // A store ignores a second subscription of the same listener.
  runtime.store.subscribe(({ sharer, receiver }) => {
    (sharer ?? receiver)?.store.subscribe(listener);
    listener();
  });
}

/** Reports this frame's state to the dev page and runs the commands that it sends. */
export function connectToDevPage(devDevice) {
  const pageOrigin = getPageOrigin();
  let reportTimeoutId;

  function scheduleReport() {
    clearTimeout(reportTimeoutId);
    reportTimeoutId = setTimeout(() =>
      window.parent.postMessage(
        { deviceState: readDeviceState(devDevice) },
        pageOrigin,
      ),
    );
  }

  async function runCommand({ commandName, args }, replyPort) {
    try {
      replyPort.postMessage({
        result: await devDevice.commands[commandName](...args),
      });
    } catch (error) {
      replyPort.postMessage({ errorMessage: error.message });
    }
    scheduleReport();
  }

  window.addEventListener('message', ({ origin, data, ports }) => {
    if (origin === pageOrigin && data.commandName) {
      runCommand(data, ports[0]);
    }
  });
  watchDeviceState(devDevice, scheduleReport);
  scheduleReport();
}
