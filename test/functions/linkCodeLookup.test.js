import { PROJECT_ID } from '../../dev/emulatorConfig';
import { createUser, getOutcome } from './support/callables';
import { buildLinkCode, openProject, PAST_DEADLINE } from './support/project';

const project = openProject(PROJECT_ID);
let receiver;

beforeEach(async () => {
  receiver = await createUser();
});

test('resolveLinkCode returns only the nonce and the public key', async () => {
  const { channelId, nonce, sharerEphemeralPublicKey } =
    await project.seedChannel('unused');

  expect(await receiver.resolveLinkCode({ channelId })).toEqual({
    nonce,
    sharerEphemeralPublicKey,
  });
});

test('resolveLinkCode still answers the uid that redeemed the code', async () => {
  const channel = await project.seedChannel('unused');
  await receiver.redeemCode(channel);

  expect((await receiver.resolveLinkCode(channel)).nonce).toBe(channel.nonce);
});

describe.each(['resolveLinkCode', 'redeemCode'])('%s', functionName => {
  test('reports an unknown channel as malformed', async () => {
    expect(await getOutcome(receiver[functionName](buildLinkCode()))).toBe(
      'malformed',
    );
  });

  test.each([
    ['an unused code past its deadline', 'expired', 'unused', PAST_DEADLINE],
    ['a withdrawn code', 'expired', 'unused', { state: 'unlinked' }],
    ['a redeemed code', 'already_used', 'redeemed', {}],
    [
      'a redeemed code past its deadline',
      'already_used',
      'redeemed',
      PAST_DEADLINE,
    ],
    ['the code of an active link', 'already_used', 'active', PAST_DEADLINE],
    ['the code of an unlinked link', 'already_used', 'unlinked', {}],
  ])(
    'reports %s as %s',
    async (description, expectedReason, stage, overrides) => {
      const channel = await project.seedChannel(stage, overrides);

      expect(await getOutcome(receiver[functionName](channel))).toBe(
        expectedReason,
      );
    },
  );
});
