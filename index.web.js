import { registerRootComponent } from 'expo';
import App from './src/App';
import { persistStorageOnceLinked } from './src/platform/persistentStorage.web';
import { createPlatformServices } from './src/platform/services.web';
import { registerServiceWorker } from './src/platform/workerRegistration.web';
import { createRuntime } from './src/runtime/runtime';

const runtime = createRuntime(createPlatformServices());
persistStorageOnceLinked(runtime);
runtime.start();

function Root() {
  return <App runtime={runtime} />;
}

registerRootComponent(Root);
registerServiceWorker(runtime);
