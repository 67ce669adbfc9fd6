import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import moduleConfig from '../../modules/sms/expo-module.config.json';

const SOURCE_DIRECTORY = path.join(
  __dirname,
  '../../modules/sms/android/src/main/java/app/textferry/sms',
);

export function readKotlinFile(relativePath) {
  return readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8');
}

/** Returns the first group of every match of `pattern`. */
export function listMatches(source, pattern) {
  return [...source.matchAll(pattern)].map(match => match[1]);
}

function getEventName(constantName) {
  return readKotlinFile('ModuleEvent.kt').match(
    `${constantName}\\("(\\w+)"\\)`,
  )[1];
}

/** Returns what the autolinked Kotlin module named `moduleName` declares. */
export function readModuleDefinition(moduleName) {
  const source = moduleConfig.android.modules
    .map(className => readKotlinFile(`${className.split('.').at(-1)}.kt`))
    .find(moduleSource => moduleSource.includes(`Name("${moduleName}")`));
  return {
    functionNames: listMatches(source, /Function\("(\w+)"\)/g),
    eventNames: listMatches(source, /ModuleEvent\.(\w+)/g).map(getEventName),
  };
}

/** Returns a mock that has exactly the functions and events of the Kotlin module. */
export function createNativeModuleMock(moduleName) {
  const { functionNames, eventNames } = readModuleDefinition(moduleName);
  const emitter = new EventEmitter();
  return {
    ...Object.fromEntries(functionNames.map(name => [name, jest.fn()])),
    addListener(eventName, listener) {
      expect(eventNames).toContain(eventName);
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emitEvent: eventName => emitter.emit(eventName, {}),
  };
}
