import { createStore } from 'zustand/vanilla';

/** A `ContactService` that, like Android, throws without the permission. */
export function createFakeContacts({ permissions, contacts = [] }) {
  const store = createStore(() => ({ contacts }));

  function assertPermission() {
    if (!permissions.isGranted('contacts')) {
      throw new Error('the contacts permission is not granted');
    }
  }

  return {
    async listContacts() {
      assertPermission();
      return store.getState().contacts;
    },
    onChange(listener) {
      assertPermission();
      return store.subscribe(() => listener());
    },

    setContacts: value => store.setState({ contacts: value }),
  };
}
