import useServices from './useServices';

export default function useIsBrowser() {
  return useServices().device.platform === 'web';
}
