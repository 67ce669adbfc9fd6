import '../src/platform/polyfills';
import { registerHeadlessTask } from '../src/platform/headlessTask';
import { createRuntime } from '../src/runtime/runtime';
import { startDevApp } from './DevApp';
import { createPhoneServices } from './phoneServices';

const runtime = createRuntime(createPhoneServices());
registerHeadlessTask(runtime);
startDevApp(runtime);
