import useRuntime from './useRuntime';

export default function useServices() {
  return useRuntime().services;
}
