import { registerRootComponent } from 'expo';
import { create } from 'zustand';
import App from '../src/App';

const useMountCount = create(() => 0);

/** Returns the screens to their first route while the runtime keeps running. */
export function remountApp() {
  useMountCount.setState(mountCount => mountCount + 1);
}

function DevApp({ runtime }) {
  return <App key={useMountCount()} runtime={runtime} />;
}

export function startDevApp(runtime) {
  runtime.start();
  registerRootComponent(() => <DevApp runtime={runtime} />);
}
