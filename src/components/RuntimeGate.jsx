import useRuntimeState from '../hooks/useRuntimeState';
import StartupErrorScreen from '../screens/StartupErrorScreen';
import LoadingState from './LoadingState';

/** Renders `children` once the runtime has opened its storage. */
export default function RuntimeGate({ children }) {
  const status = useRuntimeState(state => state.status);
  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'ready' || status === 'role_deferred') {
    return children;
  }
  return <StartupErrorScreen status={status} />;
}
