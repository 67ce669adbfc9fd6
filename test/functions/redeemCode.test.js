import { PROJECT_ID } from '../../dev/emulatorConfig';
import { MINUTE_MS } from '../../src/utils/durations';
import { createUser, getOutcome } from './support/callables';
import {
  buildLinkCode,
  createPublicKey,
  createTimestamp,
  openProject,
} from './support/project';

const project = openProject(PROJECT_ID);
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const PUBLIC_KEY = createPublicKey();
let receiver;
let code;

beforeEach(async () => {
  receiver = await createUser();
  code = await project.seedChannel('unused', {
    expiresAtServer: createTimestamp(5 * MINUTE_MS),
  });
});

test('registers the caller as the receiver of a pending channel', async () => {
  const { linkId } = await receiver.redeemCode(code, PUBLIC_KEY);

  expect(await project.readChannel(code)).toMatchObject({
    used: true,
    receiverId: receiver.uid,
    receiverPublicKey: PUBLIC_KEY,
    linkId,
    state: 'pending',
  });
});

test('returns the link id, the sharer and the stored deadline', async () => {
  const response = await receiver.redeemCode(code);

  const channel = await project.readChannel(code);
  expect(response).toEqual({
    linkId: expect.stringMatching(UUID_PATTERN),
    sharerId: code.sharerId,
    expiresAtServer: channel.expiresAtServer.toMillis(),
  });
});

test('moves the deadline to 10 minutes after redemption', async () => {
  const startMs = Date.now();

  const { expiresAtServer } = await receiver.redeemCode(code);

  expect(expiresAtServer).toBeGreaterThanOrEqual(startMs + 10 * MINUTE_MS);
  expect(expiresAtServer).toBeLessThanOrEqual(Date.now() + 10 * MINUTE_MS);
});

test('refuses a wrong nonce without consuming the code', async () => {
  const wrongCode = { ...code, nonce: buildLinkCode().nonce };

  expect(await getOutcome(receiver.redeemCode(wrongCode))).toBe('malformed');
  expect(await getOutcome(receiver.redeemCode(code))).toBe('ok');
});

describe('repeated request', () => {
  let firstResponse;

  beforeEach(async () => {
    firstResponse = await receiver.redeemCode(code, PUBLIC_KEY);
  });

  test('returns the same response for the same uid and key', async () => {
    expect(await receiver.redeemCode(code, PUBLIC_KEY)).toEqual(firstResponse);
  });

  test('leaves the channel pending', async () => {
    await receiver.redeemCode(code, PUBLIC_KEY);

    expect((await project.readChannel(code)).state).toBe('pending');
  });

  test('is refused with another key', async () => {
    expect(await getOutcome(receiver.redeemCode(code, createPublicKey()))).toBe(
      'already_used',
    );
  });

  test('is refused for another uid', async () => {
    const otherReceiver = await createUser();

    expect(await getOutcome(otherReceiver.redeemCode(code, PUBLIC_KEY))).toBe(
      'already_used',
    );
  });

  test('is refused after unlinking', async () => {
    await project.getReference(code).update({ state: 'unlinked' });

    expect(await getOutcome(receiver.redeemCode(code, PUBLIC_KEY))).toBe(
      'already_used',
    );
  });
});

describe('roles', () => {
  test('refuses the issuer of the code', async () => {
    const ownCode = await project.seedChannel('unused', {
      sharerId: receiver.uid,
    });

    expect(await getOutcome(receiver.redeemCode(ownCode))).toBe('wrong_role');
  });

  test.each([
    ['unused', 'ok'],
    ['active', 'wrong_role'],
    ['unlinked', 'ok'],
  ])(
    'answers the sharer of a channel that is %s with %s',
    async (stage, expectedOutcome) => {
      await project.seedChannel(stage, { sharerId: receiver.uid });

      expect(await getOutcome(receiver.redeemCode(code))).toBe(expectedOutcome);
    },
  );

  test('reports a code as expired when its issuer has become a receiver', async () => {
    await project.seedChannel('active', { receiverId: code.sharerId });

    expect(await getOutcome(receiver.redeemCode(code))).toBe('expired');
  });
});

describe("the caller's previous channel", () => {
  let previousChannel;

  beforeEach(async () => {
    previousChannel = await project.seedChannel('active', {
      receiverId: receiver.uid,
    });
  });

  test('is unlinked', async () => {
    await receiver.redeemCode(code);

    expect((await project.readChannel(previousChannel)).state).toBe('unlinked');
  });

  test('loses its subcollections', async () => {
    await project.seedSubcollections(previousChannel);

    await receiver.redeemCode(code);

    expect(await project.listSubcollections(previousChannel)).toEqual([]);
  });

  test('stays active when a sixth link is refused', async () => {
    await project.seedChannels(5, 'active', { sharerId: code.sharerId });

    expect(await getOutcome(receiver.redeemCode(code))).toBe('link_limit');
    expect((await project.readChannel(previousChannel)).state).toBe('active');
  });
});

describe('concurrency', () => {
  test('gives one code to one of two receivers', async () => {
    const receivers = [receiver, await createUser()];

    const outcomes = await Promise.all(
      receivers.map(user => getOutcome(user.redeemCode(code))),
    );

    expect(outcomes.sort()).toEqual(['already_used', 'ok']);
  });

  test('leaves one link to a receiver that redeems two codes', async () => {
    const codes = [code, await project.seedChannel('unused')];

    await Promise.all(codes.map(linkCode => receiver.redeemCode(linkCode)));

    const channels = await Promise.all(codes.map(project.readChannel));
    expect(channels.map(({ state }) => state).sort()).toEqual([
      'pending',
      'unlinked',
    ]);
  });
});
