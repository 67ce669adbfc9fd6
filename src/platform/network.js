import { addEventListener, configure } from '@react-native-community/netinfo';
import { createEmitter } from '../utils/emitter';

/** Ignores details, such as signal strength, that change on a working connection. */
function isSameConnection(first, second) {
  return (
    first.type === second.type &&
    first.isConnected === second.isConnected &&
    first.isInternetReachable === second.isInternetReachable &&
    first.details?.ipAddress === second.details?.ipAddress
  );
}

/** @returns {import('../types/ServiceTypes').NetworkService} */
export function createNetworkService() {
  const changeEmitter = createEmitter();
  let currentState = null;
  const isOnline = () => currentState?.isConnected !== false;

  // By default NetInfo polls a Google URL on iOS.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(state => {
    const hasChanged = currentState
      ? !isSameConnection(currentState, state)
      : state.isConnected === false;
    currentState = state;
    if (hasChanged) {
      changeEmitter.emit(isOnline());
    }
  });

  return { isOnline, onChange: changeEmitter.subscribe };
}
