import Constants from 'expo-constants';
import { createPlatformServices } from '../src/platform/services';

/** Returns a real phone's services, with the emulators as the relay. */
export function createPhoneServices() {
  const services = createPlatformServices();
  return {
    ...services,
    async loadRelayClient() {
      const { loadRelayClient } = await import('./loadRelayClient');
      return loadRelayClient(
        `http://${Constants.expoConfig.hostUri}`,
        services.network,
      );
    },
  };
}
