export * from './linking';
export * from './messages';
export * from './relayAdmin';
export * from './teardown';
export * from './testDevice';
export * from './timeline';
export * from './waitUntil';
