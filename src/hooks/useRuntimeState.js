import { useStore } from 'zustand';
import useRuntime from './useRuntime';

/** Subscribes to the part of `RuntimeState` that `selector` returns. */
export default function useRuntimeState(selector) {
  return useStore(useRuntime().store, selector);
}
