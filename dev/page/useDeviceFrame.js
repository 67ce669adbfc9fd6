import { useEffect, useState } from 'react';
import { getFrameOrigin } from '../devices';

function sendCommand({ deviceId, origin }, commandName, args) {
  const { port1, port2 } = new MessageChannel();
  const frame = document.getElementById(deviceId);
  frame.contentWindow.postMessage({ commandName, args }, origin, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) =>
      data.errorMessage
        ? reject(new Error(data.errorMessage))
        : resolve(data.result);
  });
}

/**
 * Connects to the device in the iframe whose id is `deviceId`. `state` is
 * undefined until the device has loaded.
 */
export default function useDeviceFrame(deviceId) {
  const origin = getFrameOrigin(deviceId);
  const [report, setReport] = useState(null);

  useEffect(() => {
    function handleMessage(event) {
      if (event.origin === origin && event.data.deviceState) {
        setReport({ origin, state: event.data.deviceState });
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [origin]);

  const runCommand = (commandName, ...args) =>
    sendCommand({ deviceId, origin }, commandName, args);

  return {
    id: deviceId,
    origin,
    state: report?.origin === origin ? report.state : undefined,
    runCommand,
    callFake: (...args) => runCommand('callFake', ...args),
    restartApp() {
      document.getElementById(deviceId).src = origin;
    },
  };
}
