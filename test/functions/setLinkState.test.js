import { PROJECT_ID } from '../../dev/emulatorConfig';
import { createUser, getOutcome } from './support/callables';
import { buildLinkCode, openProject, PAST_DEADLINE } from './support/project';

const project = openProject(PROJECT_ID);
let sharer;

beforeAll(async () => {
  sharer = await createUser();
});

const seedOwnChannel = (stage, overrides) =>
  project.seedChannel(stage, { sharerId: sharer.uid, ...overrides });

test.each([
  ['redeemed', 'active'],
  ['redeemed', 'paused'],
  ['active', 'paused'],
  ['paused', 'active'],
  ['active', 'active'],
  ['paused', 'paused'],
])('sets a channel that is %s to %s', async (stage, state) => {
  const channel = await seedOwnChannel(stage);

  expect(await sharer.setLinkState(channel, state)).toEqual({ state });
  expect((await project.readChannel(channel)).state).toBe(state);
});

test('records the time of the first confirmation only', async () => {
  const channel = await seedOwnChannel('redeemed');
  await sharer.setLinkState(channel, 'active');
  const { confirmedAt } = await project.readChannel(channel);

  await sharer.setLinkState(channel, 'paused');

  expect(confirmedAt).not.toBeNull();
  expect((await project.readChannel(channel)).confirmedAt).toEqual(confirmedAt);
});

test('ignores the deadline once the channel is confirmed', async () => {
  const channel = await seedOwnChannel('active', PAST_DEADLINE);

  expect(await getOutcome(sharer.setLinkState(channel, 'paused'))).toBe('ok');
});

test.each([
  ['a channel with no receiver', 'not_redeemed', 'unused', {}],
  ['a pending channel past its deadline', 'expired', 'redeemed', PAST_DEADLINE],
  ['an unlinked channel', 'unlinked', 'unlinked', {}],
  [
    "another sharer's channel",
    'wrong_role',
    'paused',
    { sharerId: 'other-sharer' },
  ],
])(
  'refuses to activate %s with %s',
  async (description, expectedReason, stage, overrides) => {
    const channel = await seedOwnChannel(stage, overrides);

    expect(await getOutcome(sharer.setLinkState(channel, 'active'))).toBe(
      expectedReason,
    );
    expect((await project.readChannel(channel)).state).toBe(channel.state);
  },
);

test('reports a missing channel as unlinked', async () => {
  expect(await getOutcome(sharer.setLinkState(buildLinkCode(), 'active'))).toBe(
    'unlinked',
  );
});

test('refuses a receiver that confirms its own link', async () => {
  const receiver = await createUser();
  const channel = await seedOwnChannel('redeemed', {
    receiverId: receiver.uid,
  });

  expect(await getOutcome(receiver.setLinkState(channel, 'active'))).toBe(
    'wrong_role',
  );
});
