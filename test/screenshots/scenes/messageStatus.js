const { failure } = require('../../../src/i18n/locales/en.json');
const { getRow, getThread } = require('../../browser/support/messaging');
const { openLinkedPair, pressButton } = require('../support/actions');
const { addHistory, createReplyFields } = require('../support/history');

const BODIES = [
  'Boarding now',
  'Landing at 6',
  'Terminal 3',
  'See you outside',
  'Did you get that?',
];

const FAILURES = Object.keys(failure).map(failureReason =>
  createReplyFields('failed', failureReason),
);

/** Each state is one conversation, with a reply for each set of fields. */
const REPLY_FIELDS_BY_STATE = {
  'status-ticks': ['delivered', 'sent', 'queued'].map(status =>
    createReplyFields(status),
  ),
  'status-failures-1': FAILURES.slice(0, 5),
  'status-failures-2': FAILURES.slice(5, 10),
  'status-failures-3': FAILURES.slice(10),
};

async function showMessageStatuses({ openDevice, captureState }) {
  const pair = await openLinkedPair(openDevice, 'iphone');
  const page = pair.receiverPage;
  const states = Object.entries(REPLY_FIELDS_BY_STATE);
  for (const [stateIndex, [stateName, replyFields]] of states.entries()) {
    const address = `+92 300 555014${stateIndex}`;
    await addHistory(
      pair,
      replyFields.map((fields, index) => [0, address, BODIES[index], fields]),
    );
    await getRow(page, address).click();
    await getThread(page).getByText(BODIES[0]).waitFor();
    await captureState(page, stateName);
    await pressButton(page, 'Back');
  }
}

module.exports = { showMessageStatuses };
