import { PROJECT_ID } from '../../dev/emulatorConfig';
import { MINUTE_MS } from '../../src/utils/durations';
import { createUser, getOutcome } from './support/callables';
import {
  buildLinkCode,
  createTimestamp,
  openProject,
  PAST_DEADLINE,
} from './support/project';

const project = openProject(PROJECT_ID);
let sharer;

beforeEach(async () => {
  sharer = await createUser();
});

const requestCode = (linkCode = buildLinkCode()) =>
  getOutcome(sharer.createLinkCode(linkCode));

test('writes a pending channel that belongs to the caller', async () => {
  const linkCode = buildLinkCode();

  const response = await sharer.createLinkCode(linkCode);

  const { issuedAtServer, expiresAtServer, ...fields } =
    await project.readChannel(linkCode);
  expect(fields).toEqual({
    nonce: linkCode.nonce,
    sharerEphemeralPublicKey: linkCode.sharerEphemeralPublicKey,
    used: false,
    sharerId: sharer.uid,
    receiverId: null,
    receiverPublicKey: null,
    linkId: null,
    state: 'pending',
    confirmedAt: null,
    unlinkedAt: null,
  });
  expect(response).toEqual({
    issuedAtServer: issuedAtServer.toMillis(),
    expiresAtServer: expiresAtServer.toMillis(),
  });
});

test('gives a code a lifetime of 10 minutes', async () => {
  const response = await sharer.createLinkCode(buildLinkCode());

  expect(response.expiresAtServer - response.issuedAtServer).toBe(
    10 * MINUTE_MS,
  );
});

test('returns the original times for a repeated request', async () => {
  const linkCode = buildLinkCode();
  const firstResponse = await sharer.createLinkCode(linkCode);

  expect(await sharer.createLinkCode(linkCode)).toEqual(firstResponse);
});

test("expires the caller's previous unused code", async () => {
  const receiver = await createUser();
  const previousCode = buildLinkCode();
  await sharer.createLinkCode(previousCode);

  await sharer.createLinkCode(buildLinkCode());

  expect(await getOutcome(receiver.redeemCode(previousCode))).toBe('expired');
});

test('leaves one live code after two concurrent requests', async () => {
  const linkCodes = [buildLinkCode(), buildLinkCode()];

  await Promise.all(linkCodes.map(sharer.createLinkCode));

  const outcomes = await Promise.all(
    linkCodes.map(sharer.resolveLinkCode).map(getOutcome),
  );
  expect(outcomes.sort()).toEqual(['expired', 'ok']);
});

test('keeps the deadline of a code that awaits confirmation', async () => {
  const channel = await project.seedChannel('redeemed', {
    sharerId: sharer.uid,
  });

  await sharer.createLinkCode(buildLinkCode());

  expect((await project.readChannel(channel)).expiresAtServer).toEqual(
    channel.expiresAtServer,
  );
});

test("refuses to overwrite another sharer's channel", async () => {
  const linkCode = buildLinkCode();
  const { channelId, ...fields } = await project.seedChannel(
    'unused',
    linkCode,
  );

  expect(await requestCode(linkCode)).toBe('already_used');
  expect(await project.readChannel(linkCode)).toEqual(fields);
});

describe('roles', () => {
  test.each([
    ['redeemed', 'wrong_role'],
    ['active', 'wrong_role'],
    ['paused', 'wrong_role'],
    ['unlinked', 'ok'],
  ])(
    'answers the receiver of a channel that is %s with %s',
    async (stage, expectedOutcome) => {
      await project.seedChannel(stage, { receiverId: sharer.uid });

      expect(await requestCode()).toBe(expectedOutcome);
    },
  );
});

describe('link limit', () => {
  beforeEach(() => project.seedChannels(4, 'active', { sharerId: sharer.uid }));

  test.each(['redeemed', 'active', 'paused'])(
    'counts a fifth channel that is %s',
    async stage => {
      await project.seedChannel(stage, { sharerId: sharer.uid });

      expect(await requestCode()).toBe('link_limit');
    },
  );

  test.each(['unused', 'unlinked'])(
    'ignores a fifth channel that is %s',
    async stage => {
      await project.seedChannel(stage, { sharerId: sharer.uid });

      expect(await requestCode()).toBe('ok');
    },
  );

  test('ignores a fifth channel that is past its confirmation deadline', async () => {
    await project.seedChannel('redeemed', {
      sharerId: sharer.uid,
      ...PAST_DEADLINE,
    });

    expect(await requestCode()).toBe('ok');
  });
});

describe('rate limit', () => {
  const seedCodes = (count, ageMinutes) =>
    project.seedChannels(count, 'unused', {
      sharerId: sharer.uid,
      issuedAtServer: createTimestamp(-ageMinutes * MINUTE_MS),
      expiresAtServer: createTimestamp((10 - ageMinutes) * MINUTE_MS),
    });

  test('allows 60 codes in an hour and refuses the next', async () => {
    await seedCodes(59, 55);

    expect([await requestCode(), await requestCode()]).toEqual([
      'ok',
      'rate_limited',
    ]);
  });

  test('ignores codes older than an hour', async () => {
    await seedCodes(60, 61);

    expect(await requestCode()).toBe('ok');
  });

  test('changes no channel when it refuses', async () => {
    const [liveCode] = await seedCodes(60, 1);
    const refusedCode = buildLinkCode();

    await requestCode(refusedCode);

    expect(await project.hasDocument(refusedCode)).toBe(false);
    expect(await getOutcome(sharer.resolveLinkCode(liveCode))).toBe('ok');
  });
});
