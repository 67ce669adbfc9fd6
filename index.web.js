import { registerRootComponent } from 'expo';
import App from './src/App';
import { watchAppUpdates } from './src/platform/appUpdates.web';
import { persistStorageOnceLinked } from './src/platform/persistentStorage.web';
import { createPlatformServices } from './src/platform/services.web';
import { createRuntime } from './src/runtime/runtime';

const runtime = createRuntime(createPlatformServices());
persistStorageOnceLinked(runtime);
runtime.start();

function Root() {
  return <App runtime={runtime} />;
}

registerRootComponent(Root);
watchAppUpdates(runtime);
