import { createStore } from 'zustand/vanilla';

/** A `NetworkService`. `createEmulatorRelayClient` disconnects while it is offline. */
export function createFakeNetwork({ isOnline = true } = {}) {
  const store = createStore(() => ({ isOnline }));
  return {
    isOnline: () => store.getState().isOnline,
    onChange: listener => store.subscribe(state => listener(state.isOnline)),

    store,
    /** `setOnline(true)` while online simulates a change of network. */
    setOnline: value => store.setState({ isOnline: value }),
  };
}
