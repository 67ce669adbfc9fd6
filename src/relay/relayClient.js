import { signInAnonymously, signOut } from 'firebase/auth';
import {
  addDoc,
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { AppError } from '../utils/AppError';
import { SECOND_MS } from '../utils/durations';

const CALLABLE_TIMEOUT_MS = 30 * SECOND_MS;

/** The SDK reports a failed request as `functions/internal`. */
const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
];

/** @typedef {ReturnType<typeof createRelayClient>} RelayClient */

/**
 * @template T
 * @typedef {object} Observer
 * @property {(value: T) => void} onValue Receives only what the server has confirmed.
 * @property {() => void} onDisconnect The listener has no server connection.
 * @property {(error: Error) => void} onError The listener has ended.
 */

/** Returns the document's fields and `id`, with timestamps in milliseconds. */
function convertDocument(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

function convertCallableError(functionName, cause) {
  const isNetworkError = NETWORK_ERROR_CODES.includes(cause.code);
  const reason =
    cause.details?.reason ?? (isNetworkError ? 'no_network' : 'unknown');
  return new AppError(reason, `${functionName} failed with ${cause.code}`, {
    cause,
  });
}

/** @type {(reference: object, observer: Observer<object | null>) => () => void} */
function watchDocument(reference, { onValue, onDisconnect, onError }) {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    snapshot =>
      snapshot.metadata.fromCache
        ? onDisconnect()
        : onValue(convertDocument(snapshot)),
    onError,
  );
}

/** Reports the documents that were added or modified since the last report. */
function watchQuery(documentQuery, { onValue, onDisconnect, onError }) {
  return onSnapshot(
    documentQuery,
    { includeMetadataChanges: true },
    snapshot => {
      const { fromCache } = snapshot.metadata;
      const documents = snapshot
        .docChanges()
        .filter(change => change.type !== 'removed')
        .map(change => convertDocument(change.doc));
      // `fromCache` is also set while the SDK confirms deletions one by one,
      // which must not hold new documents back.
      if (documents.length > 0 || !fromCache) {
        onValue(documents);
      }
      if (fromCache) {
        onDisconnect();
      }
    },
    onError,
  );
}

/** Wraps every Firebase call that the app makes. Values in and out are plain JSON. */
export function createRelayClient({ auth, firestore, functions }) {
  const getReference = (...path) => doc(firestore, 'channels', ...path);
  const getEnvelopes = channelId =>
    collection(firestore, 'channels', channelId, 'envelopes');
  const queryEnvelopes = (channelId, types) =>
    query(getEnvelopes(channelId), where('type', 'in', types));

  function createCallable(functionName) {
    const callFunction = httpsCallable(functions, functionName, {
      timeout: CALLABLE_TIMEOUT_MS,
    });
    // After a clock jump, the SDK can take an expired token for a valid one.
    async function callWithValidToken(request) {
      try {
        return await callFunction(request);
      } catch (error) {
        if (error.code !== 'functions/unauthenticated') {
          throw error;
        }
        await auth.currentUser?.getIdToken(true);
        return callFunction(request);
      }
    }
    return async request => {
      try {
        return (await callWithValidToken(request)).data;
      } catch (error) {
        throw convertCallableError(functionName, error);
      }
    };
  }

  return {
    /** Restores the saved anonymous user, or creates one. Returns the uid. */
    async signIn() {
      return (await signInAnonymously(auth)).user.uid;
    },
    signOut: () => signOut(auth),

    /** Replaces Firestore's streams, which can stall without an error. */
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },

    createLinkCode: createCallable('createLinkCode'),
    resolveLinkCode: createCallable('resolveLinkCode'),
    redeemCode: createCallable('redeemCode'),
    setLinkState: createCallable('setLinkState'),

    watchChannel: (channelId, observer) =>
      watchDocument(getReference(channelId), observer),
    async fetchChannel(channelId) {
      return convertDocument(await getDocFromServer(getReference(channelId)));
    },

    watchEnvelopes: (channelId, types, observer) =>
      watchQuery(queryEnvelopes(channelId, types), observer),
    async fetchEnvelopes(channelId, types) {
      const snapshot = await getDocsFromServer(
        queryEnvelopes(channelId, types),
      );
      return snapshot.docs.map(convertDocument);
    },
    async addEnvelopes(channelId, envelopes) {
      const documents = envelopes.map(envelope => ({
        ...envelope,
        createdAt: serverTimestamp(),
      }));
      if (documents.length === 1) {
        await addDoc(getEnvelopes(channelId), documents[0]);
        return;
      }
      const batch = writeBatch(firestore);
      documents.forEach(fields =>
        batch.set(doc(getEnvelopes(channelId)), fields),
      );
      await batch.commit();
    },
    async deleteEnvelopes(channelId, documentIds) {
      const batch = writeBatch(firestore);
      documentIds.forEach(id => batch.delete(doc(getEnvelopes(channelId), id)));
      await batch.commit();
    },

    watchPresence: (channelId, uid, observer) =>
      watchDocument(getReference(channelId, 'presence', uid), observer),
    async fetchPresence(channelId, uid) {
      const reference = getReference(channelId, 'presence', uid);
      return convertDocument(await getDocFromServer(reference));
    },
    writePresence: (channelId, uid, presence) =>
      setDoc(getReference(channelId, 'presence', uid), {
        ...presence,
        lastSeenAt: serverTimestamp(),
      }),

    writePushToken: (channelId, uid, token) =>
      setDoc(getReference(channelId, 'pushTokens', uid), { token }),
    deletePushToken: (channelId, uid) =>
      deleteDoc(getReference(channelId, 'pushTokens', uid)),
  };
}
