// Everything that a browser's first screen can do without. It is one chunk
// because Expo loads a module that two chunks share with the first bundle.
export * from './runtime/roles';
export * as messagingScreens from './screens/messagingScreens';
export * as sharerScreens from './screens/sharerScreens';
