import './src/platform/polyfills';
import { registerRootComponent } from 'expo';
import App from './src/App';
import { registerHeadlessTask } from './src/platform/headlessTask';
import { createPlatformServices } from './src/platform/services';
import { createRuntime } from './src/runtime/runtime';

// The screens and every background task share this one runtime.
const runtime = createRuntime(createPlatformServices());
runtime.start();

function Root() {
  return <App runtime={runtime} />;
}

registerHeadlessTask(runtime);
registerRootComponent(Root);
