const { callFake } = require('../../browser/support/devices');
const {
  pressButton,
  setStoreState,
  waitForText,
} = require('../support/actions');
const { MAIN_SCREEN, WIDE_VARIANTS } = require('../support/variants');

const SAMPLE_CODE = '7KQ2 M9XD T4HB 0WRE 5NCF 8JZA';

const ERROR_TITLES_BY_REASON = {
  already_used: 'Code already used',
  link_limit: 'Five devices are already linked',
  malformed: 'Code not recognised',
  no_network: 'No network',
  expired: 'Code expired',
};

/** Submits a code that `linkWithCode` rejects with `reason`. */
async function submitRejectedCode(page, reason) {
  await page.evaluate(
    async errorFields => {
      const receiver = await window.devDevice.runtime.loadReceiver();
      receiver.linkWithCode = () =>
        Promise.reject(Object.assign(new Error('linking failed'), errorFields));
    },
    { reason },
  );
  await page.getByRole('textbox').fill(SAMPLE_CODE);
  await pressButton(page, 'Link this browser');
  await waitForText(page, ERROR_TITLES_BY_REASON[reason]);
}

async function showLinkScan({ openDevice, captureState }) {
  const page = await openDevice('iphone');
  await waitForText(page, 'Receive SMS here');
  await captureState(page, 'role-choice-iphone');
  await pressButton(page, /Receive SMS here/);
  await page.getByTestId('qr-scanner').waitFor();
  await captureState(page, 'scan', MAIN_SCREEN);

  await callFake(page, 'camera', 'scanText', 'Not a link code');
  await waitForText(page, 'Code not recognised');
  await captureState(page, 'scan-malformed');

  await callFake(page, 'camera', 'emitError');
  await waitForText(page, "The camera couldn't start");
  await captureState(page, 'paste-camera-unavailable');

  await callFake(page, 'permissions', 'setStatus', 'camera', 'blocked');
  await pressButton(page, 'Scan with the camera');
  await waitForText(page, "isn't allowed to use the camera");
  await captureState(page, 'paste-camera-denied');
}

async function showLinkPaste({ openDevice, captureState }) {
  const page = await openDevice('receiver');
  await waitForText(page, 'Read your texts here');
  await captureState(page, 'paste', {
    variants: [...MAIN_SCREEN.variants, ...WIDE_VARIANTS],
  });

  await callFake(page, 'network', 'setOnline', false);
  await waitForText(page, 'Connect to the internet');
  await captureState(page, 'paste-offline');
  await callFake(page, 'network', 'setOnline', true);

  for (const reason of Object.keys(ERROR_TITLES_BY_REASON)) {
    await submitRejectedCode(page, reason);
    await captureState(page, `paste-failed-${reason}`);
  }
}

async function showInstallSteps({ openDevice, captureState }) {
  const page = await openDevice('receiver', { hasTouch: true });
  // Safari on an iPhone reports this outside the Home Screen.
  await page.addInitScript(() => (navigator.standalone = false));
  await page.reload();
  await waitForText(page, 'Add Textferry to your Home Screen');
  await captureState(page, 'install-steps');
}

async function showBrokenLink({ openDevice, captureState }) {
  const page = await openDevice('receiver');
  await page.evaluate(async () => {
    await window.devDevice.runtime.loadReceiver();
  });
  await setStoreState(page, 'receiver', { link: { status: 'broken' } });
  await waitForText(page, 'This link stopped working');
  await captureState(page, 'link-broken');
  await pressButton(page, 'Link again');
  await captureState(page, 'link-broken-confirmation');
}

module.exports = {
  showBrokenLink,
  showInstallSteps,
  showLinkPaste,
  showLinkScan,
};
