import { createStore, useStore } from 'zustand';

const EMPTY_STORE = createStore(() => null);

/** Like zustand's `useStore`, but returns undefined while `store` is absent. */
export default function useOptionalStore(store, selector) {
  return useStore(store ?? EMPTY_STORE, state =>
    store ? selector(state) : undefined,
  );
}
