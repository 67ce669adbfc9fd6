const {
  closeDialog,
  pressButton,
  setStoreState,
  waitForText,
} = require('../support/actions');

const STARTUP_STATUSES = [
  'loading',
  'load_failed',
  'storage_failed',
  'unsupported_format',
  'key_missing',
];

async function showStartupProblems({ openDevice, captureState }) {
  const page = await openDevice('android');
  for (const status of STARTUP_STATUSES) {
    await setStoreState(page, 'runtime', { status });
    await captureState(page, `app-${status}`);
  }
  await pressButton(page, 'Start over');
  await captureState(page, 'app-reset-confirmation');
  await closeDialog(page);

  await setStoreState(page, 'runtime', {
    status: 'ready',
    storageProblem: 'storage_failed',
  });
  await captureState(page, 'app-write-failed');
}

async function showErrorBoundary({ openDevice, captureState }) {
  const page = await openDevice('iphone');
  await page.evaluate(() => {
    window.devDevice.runtime.services.QrScanner = () => {
      throw new Error('QrScanner failed to render');
    };
  });
  await pressButton(page, /Receive SMS here/);
  await waitForText(page, 'Something went wrong');
  await captureState(page, 'app-crashed');
}

module.exports = { showErrorBoundary, showStartupProblems };
