import { PROJECT_ID } from '../../dev/emulatorConfig';
import { callFunction, createUser } from './support/callables';
import { buildLinkCode, createPublicKey, openProject } from './support/project';

const project = openProject(PROJECT_ID);
const { channelId, nonce, sharerEphemeralPublicKey } = buildLinkCode();

const VALID_REQUESTS = {
  createLinkCode: { channelId, nonce, sharerEphemeralPublicKey },
  resolveLinkCode: { channelId },
  redeemCode: { channelId, nonce, receiverPublicKey: createPublicKey() },
  setLinkState: { channelId, state: 'active' },
};

const INVALID_KEYS = [
  'A'.repeat(44),
  `${'A'.repeat(42)}==`,
  `${'-'.repeat(43)}=`,
];
const INVALID_VALUES = {
  channelId: ['a'.repeat(31), 'A'.repeat(32), `${'a'.repeat(32)}/presence/a`],
  nonce: ['0'.repeat(27), 'U'.repeat(26)],
  sharerEphemeralPublicKey: INVALID_KEYS,
  receiverPublicKey: INVALID_KEYS,
  state: ['pending', 'unlinked'],
};

let user;

beforeAll(async () => {
  user = await createUser();
});

describe.each(Object.entries(VALID_REQUESTS))(
  '%s',
  (functionName, validRequest) => {
    const getError = data =>
      callFunction(functionName, data, user.idToken).catch(error => error);
    const invalidFields = Object.keys(validRequest).flatMap(field =>
      [undefined, 7, ...INVALID_VALUES[field]].map(value => [field, value]),
    );

    test('refuses a caller that is not signed in', async () => {
      await expect(
        callFunction(functionName, validRequest),
      ).rejects.toMatchObject({
        status: 'UNAUTHENTICATED',
        reason: 'unauthenticated',
      });
    });

    test.each(invalidFields)('names %s when it is %p', async (field, value) => {
      expect(await getError({ ...validRequest, [field]: value })).toMatchObject(
        {
          status: 'INVALID_ARGUMENT',
          reason: 'invalid_request',
          field,
        },
      );
    });

    test('refuses data that is not an object', async () => {
      expect(await getError(null)).toMatchObject({
        reason: 'invalid_request',
        field: 'data',
      });
    });

    test('refuses an unknown field before any write', async () => {
      const error = await getError({ ...validRequest, uid: 'other-user' });

      expect(error).toMatchObject({ reason: 'invalid_request', field: 'uid' });
      expect(await project.hasDocument({ channelId })).toBe(false);
    });

    test('leaves an oversized value out of the error message', async () => {
      const error = await getError({
        ...validRequest,
        channelId: 'a'.repeat(500_000),
      });

      expect(error.message).toBe(
        'channelId must be 32 lower-case hexadecimal characters',
      );
    });
  },
);
