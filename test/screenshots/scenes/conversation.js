const { callFake, runCommand } = require('../../browser/support/devices');
const {
  AMINA,
  DAD,
  getBubble,
  getComposer,
  getRow,
  openConversation,
} = require('../../browser/support/messaging');
const {
  closeDialog,
  openLinkedPair,
  openMenuByLongPress,
  pressButton,
  waitForText,
} = require('../support/actions');
const { addSampleHistory } = require('../support/history');
const { MAIN_SCREEN } = require('../support/variants');

const MIXED_BODIES = [
  'Photos from Sunday: https://example.com/albums/picnic',
  'اتصل بي على +92 300 5550142 من فضلك',
  'بیٹا، خیریت سے پہنچ گئے؟',
  'घर पहुँचकर फ़ोन करना',
  '<b>Markup</b> stays text',
  '👍',
];

async function showConversation({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'iphone');
  const page = pair.receiverPage;
  await addSampleHistory(pair);
  await getRow(page, AMINA.name).click();
  await waitForText(page, 'Boarding now');
  await captureState(page, 'conversation', MAIN_SCREEN);

  await openMenuByLongPress(getBubble(page, 'Boarding now'));
  await captureState(page, 'conversation-message-menu');
  await pressButton(page, 'Details');
  await captureState(page, 'conversation-message-details');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await getRow(page, 'MapleBank').click();
  await waitForText(page, "You can't reply to this sender");
  await captureState(page, 'conversation-code-copied', {
    prepareVariant: () => pressButton(page, /482913/),
  });
}

async function showUnreadBacklog({ openDevice, captureState }) {
  const { sharerPage, receiverPage } = await openLinkedPair(
    openDevice,
    'iphone',
  );
  const messages = Array.from({ length: 24 }, (_, index) => ({
    address: DAD.address,
    body: MIXED_BODIES[index % MIXED_BODIES.length],
  }));
  await runCommand(sharerPage, 'receiveMessages', messages);
  await getRow(receiverPage, '24 unread texts').click();
  await waitForText(receiverPage, 'Photos from Sunday');
  await captureState(receiverPage, 'conversation-unread');
}

async function showComposer({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'iphone');
  const page = pair.receiverPage;
  await openConversation(pair);
  await pressButton(page, /Change SIM/);
  await captureState(page, 'composer-sim-sheet');
  await closeDialog(page);

  const sentence = 'I am abroad until March, but texts still reach me. ';
  await getComposer(page).fill(sentence.repeat(31));
  await captureState(page, 'composer-too-long');
  await getComposer(page).fill(sentence.repeat(3));
  await captureState(page, 'composer-part-counter');

  await getComposer(page).fill('See you soon');
  await callFake(pair.sharerPage, 'sms', 'removeSim', 1);
  await waitForText(page, 'Use SIM 2');
  await captureState(page, 'composer-sim-removed');
  await pressButton(page, 'Use SIM 2');
  await captureState(page, 'composer-one-sim');
}

module.exports = { showComposer, showConversation, showUnreadBacklog };
