import { useState } from 'react';

async function linkDevices(sharer, receiver) {
  const { fullCode } = await sharer.runCommand('showLinkCode');
  await receiver.runCommand('enterLinkCode', fullCode);
  await sharer.runCommand('confirmLink');
}

async function resetDevices(...devices) {
  for (const device of devices) {
    await device.runCommand('eraseDevice');
    device.restartApp();
  }
}

export default function PageHeader({ sharer, receiver }) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isLoading = !sharer.state || !receiver.state;

  async function runAction(action) {
    setIsBusy(true);
    setErrorMessage(null);
    await action(sharer, receiver).catch(error =>
      setErrorMessage(error.message),
    );
    setIsBusy(false);
  }

  return (
    <header className="page-header">
      <h1>Textferry</h1>
      <p className="hint">
        The real app on two devices, against the local Firebase emulators
      </p>
      <p className="error" role="alert">
        {errorMessage}
      </p>
      <button disabled={isLoading} onClick={() => runAction(resetDevices)}>
        Reset both devices
      </button>
      <button
        className="filled"
        disabled={isLoading || isBusy || receiver.state.linkStatus === 'active'}
        onClick={() => runAction(linkDevices)}>
        Link them for me
      </button>
    </header>
  );
}
