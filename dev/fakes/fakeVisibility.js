import { createStore } from 'zustand/vanilla';

/** A `VisibilityService`. */
export function createFakeVisibility({ isVisible = true } = {}) {
  const store = createStore(() => isVisible);
  return {
    isVisible: store.getState,
    onChange: listener => store.subscribe(value => listener(value)),

    setVisible: value => store.setState(value),
  };
}
