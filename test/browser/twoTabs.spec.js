const { callFake, openDevicePage, receiveSms } = require('./support/devices');
const { expect, test } = require('./support/fixtures');
const { AMINA, getComposer } = require('./support/messaging');

const INBOUND_BODIES = ['Inbound 1', 'Inbound 2', 'Inbound 3'];
const REPLY_BODIES_BY_TAB = [
  ['First tab 1', 'First tab 2'],
  ['Second tab 1', 'Second tab 2'],
];

async function sendReplies(page, bodies) {
  const composer = getComposer(page);
  for (const body of bodies) {
    await composer.fill(body);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(composer).not.toHaveValue(body);
  }
}

test('two tabs send and receive at once without a loss or a duplicate', async ({
  linkedPair,
}) => {
  const { sharerPage, receiverPage } = linkedPair;
  const { address } = AMINA;
  const tabs = [
    receiverPage,
    await openDevicePage(receiverPage.context(), 'receiver'),
  ];
  await receiveSms(sharerPage, { address, body: 'Hello' });
  await Promise.all(tabs.map(tab => tab.getByText(AMINA.name).click()));

  await Promise.all([
    ...tabs.map((tab, index) => sendReplies(tab, REPLY_BODIES_BY_TAB[index])),
    ...INBOUND_BODIES.map(body => receiveSms(sharerPage, { address, body })),
  ]);

  const replyBodies = REPLY_BODIES_BY_TAB.flat();
  const listSentBodies = async () =>
    (await callFake(sharerPage, 'sms', 'listRadioCalls'))
      .map(({ body }) => body)
      .sort();
  await expect.poll(listSentBodies).toEqual(replyBodies);
  for (const tab of tabs) {
    for (const body of [...INBOUND_BODIES, ...replyBodies]) {
      await expect(tab.getByText(body).filter({ visible: true })).toHaveCount(
        1,
      );
    }
  }
});
