import { createLinkedPair, listConversations, waitUntil } from '../support';
import { ADDRESS, createIdlePair, listStorageKeys, relaySms } from './support';

describe('contact names', () => {
  const CONTACTS = [{ name: 'Amina Khan', address: '(202) 555-0119' }];

  const getDisplayName = async receiver =>
    (await listConversations(receiver))[0].displayName;

  test('match a number that is saved in the national format', async () => {
    const pair = await createLinkedPair({ contacts: CONTACTS });

    await relaySms(pair, 'Hello');

    expect(await getDisplayName(pair.receiver)).toBe('Amina Khan');
  });

  test.each([
    ['a suffix', '555-0119', ADDRESS],
    ['a blank number', ' ', ''],
  ])('do not match by %s', async (_name, savedAddress, address) => {
    const pair = await createLinkedPair({
      contacts: [{ name: 'Amina Khan', address: savedAddress }],
    });

    await relaySms(pair, 'Hello', { address });

    expect(await getDisplayName(pair.receiver)).toBeNull();
  });

  test('are added to a message that was relayed before the contacts loaded', async () => {
    const pair = await createLinkedPair();
    let resolveContacts;
    const pendingContacts = new Promise(resolve => {
      resolveContacts = resolve;
    });
    jest
      .spyOn(pair.sharerDevice.fakes.contacts, 'listContacts')
      .mockReturnValue(pendingContacts);
    await pair.sharerDevice.restartProcess();
    await relaySms(pair, 'Hello');

    resolveContacts(CONTACTS);

    expect(await waitUntil(() => getDisplayName(pair.receiver))).toBe(
      'Amina Khan',
    );
  });
});

describe('the contact list', () => {
  const CONTACTS = Array.from({ length: 200 }, (_, index) => ({
    name: `Contact ${index}`,
    address: `+1202555${String(index).padStart(4, '0')}`,
  }));

  // Each page of a list is one envelope and, on the receiver, one record.
  const FULL_LIST_PAGE_COUNT = 3;
  const EMPTY_LIST_PAGE_COUNT = 1;

  const setContactSharing = (sharerDevice, isContactSharingEnabled) =>
    sharerDevice.runtime.updateSettings({ isContactSharingEnabled });

  function waitForContactCount(receiver, expectedCount) {
    return waitUntil(
      async () => (await receiver.listContacts()).length === expectedCount,
    );
  }

  async function shareContacts() {
    const pair = await createLinkedPair({ contacts: CONTACTS });
    await setContactSharing(pair.sharerDevice, true);
    await waitForContactCount(pair.receiver, CONTACTS.length);
    return pair;
  }

  test('is not shared by default', async () => {
    const { receiver } = await createIdlePair({ contacts: CONTACTS });

    expect(await receiver.listContacts()).toEqual([]);
  });

  test('arrives complete when it has several pages', async () => {
    const { receiver } = await shareContacts();

    expect(await receiver.listContacts()).toEqual(CONTACTS);
  });

  test("is deleted from the receiver's storage when sharing is turned off", async () => {
    const { receiver, receiverDevice, sharerDevice } = await shareContacts();

    await setContactSharing(sharerDevice, false);

    await waitForContactCount(receiver, 0);
    expect(listStorageKeys(receiverDevice, '/contacts/')).toHaveLength(
      EMPTY_LIST_PAGE_COUNT,
    );
  });

  test('is deleted from the outbox when sharing is turned off before its upload', async () => {
    const { sharerDevice } = await createIdlePair({ contacts: CONTACTS });
    const countOutboxEntries = () =>
      listStorageKeys(sharerDevice, '/outbox/').length;
    await waitUntil(() => countOutboxEntries() === 0);
    sharerDevice.fakes.network.setOnline(false);
    await setContactSharing(sharerDevice, true);
    await waitUntil(() => countOutboxEntries() === FULL_LIST_PAGE_COUNT);

    await setContactSharing(sharerDevice, false);

    await waitUntil(() => countOutboxEntries() < FULL_LIST_PAGE_COUNT);
    expect(countOutboxEntries()).toBe(EMPTY_LIST_PAGE_COUNT);
  });
});
