import { createStore } from 'zustand/vanilla';

/** A `NetworkService`. `createEmulatorRelayClient` obeys it. */
export function createFakeNetwork({ isOnline = true } = {}) {
  const store = createStore(() => ({ isOnline }));
  return {
    isOnline: () => store.getState().isOnline,
    onChange: listener => store.subscribe(state => listener(state.isOnline)),

    store,
    /** Setting true while online is a move to another network. */
    setOnline: value => store.setState({ isOnline: value }),
  };
}
