import { createLinkedPair, createTestDevice, waitUntil } from '../support';
import { CONTACT } from './notifierSupport';

const listShown = device => device.fakes.notifications.store.getState().shown;
const waitForAlert = device => waitUntil(() => listShown(device)[0]);

async function setPermission(device, permissionName, status) {
  device.fakes.permissions.setStatus(permissionName, status);
  await device.sharer.refreshPhoneStatus();
}

describe('revoked permission', () => {
  test.each([
    ['receiveSms', "New texts aren't reaching"],
    ['sendSms', "Your replies can't be sent"],
    ['phoneState', "can't see your SIMs"],
  ])(
    'shows a persistent alert for %s',
    async (permissionName, expectedText) => {
      const { sharerDevice } = await createLinkedPair();

      await setPermission(sharerDevice, permissionName, 'blocked');

      expect(await waitForAlert(sharerDevice)).toMatchObject({
        body: expect.stringContaining(expectedText),
        isPersistent: true,
      });
    },
  );

  test('dismisses the alert once the permission is granted', async () => {
    const { sharerDevice } = await createLinkedPair();
    await setPermission(sharerDevice, 'receiveSms', 'blocked');
    const alert = await waitForAlert(sharerDevice);

    await setPermission(sharerDevice, 'receiveSms', 'granted');

    await waitUntil(() => !listShown(sharerDevice).includes(alert));
    expect(listShown(sharerDevice)).toEqual([]);
  });

  test('shows no alert without a linked device', async () => {
    const device = await createTestDevice({ role: 'sharer' });

    await setPermission(device, 'receiveSms', 'blocked');

    await waitUntil(() =>
      device.sharer.store.getState().issues.includes('receive_sms_denied'),
    );
    await new Promise(setImmediate);
    expect(listShown(device)).toEqual([]);
  });
});

describe('failed reply', () => {
  async function failReply({ resultMode, isPreviewEnabled = true }) {
    const { sharerDevice, receiver, fakeSms } = await createLinkedPair();
    await sharerDevice.runtime.updateSettings({ isPreviewEnabled });
    fakeSms.setResultMode(resultMode);
    await receiver.sendReply({
      address: CONTACT.address,
      displayName: CONTACT.name,
      body: 'Hi',
      simSlot: 1,
    });
    return waitForAlert(sharerDevice);
  }

  test('names the recipient', async () => {
    const alert = await failReply({ resultMode: 'no_service' });

    expect(alert.title).toBe("Your text to Maya Chen wasn't sent");
  });

  test('omits the recipient when previews are off', async () => {
    const alert = await failReply({
      resultMode: 'no_service',
      isPreviewEnabled: false,
    });

    expect(alert.title).toBe("A text wasn't sent");
  });

  test('distinguishes an undelivered reply from an unsent one', async () => {
    const alert = await failReply({ resultMode: 'not_delivered' });

    expect(alert.title).toBe('Your text to Maya Chen may not have arrived');
  });
});
