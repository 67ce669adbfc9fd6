import { PROJECT_ID } from '../../dev/emulatorConfig';
import { waitUntil } from '../support/waitUntil';
import { openProject } from './support/project';

const project = openProject(PROJECT_ID);

test('the deployed trigger applies an unlink envelope', async () => {
  const channel = await project.seedChannel('active');
  await project.seedSubcollections(channel);

  await project.seedEnvelope(channel, 'unlink');

  // The emulator queues this event behind those of other test files.
  await waitUntil(
    async () => (await project.listSubcollections(channel)).length === 0,
    { timeoutMs: 55_000 },
  );
  expect((await project.readChannel(channel)).state).toBe('unlinked');
});
