import { redeemCode } from '../../functions/src/redeemCode';
import { createPublicKey, openProject } from './support/project';

const project = openProject();

// In one process the transactions always overlap. Through the emulator, a
// worker's cold start can put two requests in sequence.
test('keeps the link limit when two transactions overlap', async () => {
  await project.seedChannels(4, 'active', { sharerId: 'sharer' });
  const codes = await project.seedChannels(2, 'unused', { sharerId: 'sharer' });

  const results = await Promise.allSettled(
    codes.map(({ channelId, nonce }, index) =>
      redeemCode(project.firestore, {
        uid: `receiver-${index}`,
        channelId,
        nonce,
        receiverPublicKey: createPublicKey(),
      }),
    ),
  );

  const refusals = results.filter(({ status }) => status === 'rejected');
  expect(refusals.map(({ reason }) => reason.details)).toEqual([
    { reason: 'link_limit' },
  ]);
});
