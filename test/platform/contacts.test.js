import { Contact } from 'expo-contacts';
import { createContactService } from '../../src/platform/contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
}));

function listContactsFrom(nativeContacts) {
  Contact.getAllDetails.mockReset().mockResolvedValue(nativeContacts);
  return createContactService().listContacts();
}

test('lists one entry for each number of a contact', async () => {
  const phones = [{ number: '+1 202-555-0143' }, { number: '(202) 555-0199' }];

  expect(await listContactsFrom([{ fullName: 'Amina Khan ', phones }])).toEqual(
    [
      { name: 'Amina Khan', address: '+1 202-555-0143' },
      { name: 'Amina Khan', address: '(202) 555-0199' },
    ],
  );
});

test.each([
  { fullName: null, phones: [{ number: '2025550143' }] },
  { fullName: ' ', phones: [{ number: '2025550143' }] },
  { fullName: 'Amina', phones: [{ number: null }] },
  { fullName: 'Amina', phones: null },
])('omits the incomplete contact %j', async contact => {
  expect(await listContactsFrom([contact])).toEqual([]);
});

test('reads only names and numbers, in one native call', async () => {
  await listContactsFrom(Array(5000).fill({ fullName: 'Amina', phones: [] }));

  expect(Contact.getAllDetails.mock.calls).toEqual([[['fullName', 'phones']]]);
});
