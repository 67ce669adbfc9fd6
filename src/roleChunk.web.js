// The modules that a browser's first screen does not need. They are one chunk,
// because Expo adds any module that two chunks share to the first download.
export * from './runtime/roles';
export * as messagingScreens from './screens/messagingScreens';
export * as sharerScreens from './screens/sharerScreens';
