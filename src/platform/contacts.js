import {
  addContactsChangeListener,
  Contact,
  ContactField,
} from 'expo-contacts';

function listEntries({ fullName, phones }) {
  const name = fullName?.trim();
  if (!name || !phones) {
    return [];
  }
  return phones
    .filter(phone => phone.number)
    .map(phone => ({ name, address: phone.number }));
}

/** @returns {import('../types/ServiceTypes').ContactService} */
export function createContactService() {
  return {
    async listContacts() {
      const contacts = await Contact.getAllDetails([
        ContactField.FULL_NAME,
        ContactField.PHONES,
      ]);
      return contacts.flatMap(listEntries);
    },
    onChange(listener) {
      const subscription = addContactsChangeListener(listener);
      return () => subscription.remove();
    },
  };
}
