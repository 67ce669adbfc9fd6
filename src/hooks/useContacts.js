import { useEffect, useState } from 'react';
import useAction from './useAction';
import useReceiver from './useReceiver';
import useReceiverState from './useReceiverState';

/** Returns the contacts that the SIM phone shares; empty while they load. */
export default function useContacts() {
  const receiver = useReceiver();
  const runAction = useAction();
  const revision = useReceiverState(state => state.phone.contactRevision);
  const [contacts, setContacts] = useState([]);

  useEffect(() => {
    let isCurrent = true;
    runAction(async () => {
      const loadedContacts = await receiver.listContacts();
      if (isCurrent) {
        setContacts(loadedContacts);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [receiver, revision, runAction]);

  return contacts;
}
