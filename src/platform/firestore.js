import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';

/** Creates a Firestore client that caches a document only while a listener needs it. */
export function createFirestore(app) {
  return initializeFirestore(app, {
    localCache: memoryLocalCache({
      garbageCollector: memoryEagerGarbageCollector(),
    }),
  });
}
