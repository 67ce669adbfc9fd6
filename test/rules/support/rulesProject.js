import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATOR_PORTS } from '../../../dev/emulatorConfig';
import { openProject } from '../../functions/support/project';

const RULES_FILE = path.resolve(__dirname, '../../../firestore.rules');

/** The fields that envelopes and presence share. */
export const SEALED_FIELDS = {
  v: 1,
  seq: 1,
  nonce: 'Ab9+/'.padEnd(32, 'A'),
  ciphertext: 'AAAA',
};

export const LARGEST_CIPHERTEXT = 'A'.repeat(131_072);

export const INVALID_SEALED_FIELDS = [
  ['an extra field', { body: 'plain text' }],
  ['a string as v', { v: '1' }],
  ['a seq of zero', { seq: 0 }],
  ['a fractional seq', { seq: 1.5 }],
  ['a string as seq', { seq: '1' }],
  ['a nonce of 31 characters', { nonce: 'A'.repeat(31) }],
  ['a nonce of 33 characters', { nonce: 'A'.repeat(33) }],
  ['a nonce that is not base64', { nonce: '!'.repeat(32) }],
  ['an empty ciphertext', { ciphertext: '' }],
  ['a list as ciphertext', { ciphertext: ['AAAA'] }],
  [
    'a ciphertext of 131,073 characters',
    { ciphertext: `${LARGEST_CIPHERTEXT}A` },
  ],
];

/** Returns `allowed` or `denied`. Any other failure of `request` rejects. */
export async function getVerdict(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return 'denied';
  }
}

export function omitField(fields, fieldName) {
  const { [fieldName]: omittedValue, ...remainingFields } = fields;
  return remainingFields;
}

/**
 * Loads the rules into a new project. A caller is `sharer`, `receiver`,
 * `non-member` (each is also its uid) or `unauthenticated`.
 */
export function openRulesProject() {
  const project = openProject();
  const clients = {};
  let environment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: project.projectId,
      firestore: {
        host: '127.0.0.1',
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync(RULES_FILE, 'utf8'),
      },
    });
    clients.unauthenticated = environment.unauthenticatedContext().firestore();
    for (const uid of ['sharer', 'receiver', 'non-member']) {
      clients[uid] = environment.authenticatedContext(uid).firestore();
    }
  });

  afterAll(() => environment.cleanup());

  return {
    ...project,
    seedChannel: stage =>
      project.seedChannel(stage, {
        sharerId: 'sharer',
        receiverId: stage === 'unused' ? null : 'receiver',
      }),
    getClient: caller => clients[caller],
    getChannelAs: (caller, { channelId }) =>
      clients[caller].doc(`channels/${channelId}`),
  };
}
