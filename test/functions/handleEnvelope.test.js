import { warn } from 'firebase-functions/logger';
import { handleEnvelope } from '../../functions/src/handleEnvelope';
import { MINUTE_MS } from '../../src/utils/durations';
import { createTimestamp, openProject } from './support/project';

jest.mock('firebase-functions/logger');

const TOKEN = 'receiver-token';
const project = openProject();
const send = jest.fn();
const services = { firestore: project.firestore, pushService: { send } };
let channel;

beforeEach(async () => {
  jest.resetAllMocks();
  send.mockResolvedValue('sent');
  channel = await project.seedChannel('active');
  await project.seedPushToken(channel, TOKEN);
});

async function triggerEnvelope(type, targetChannel = channel) {
  const event = await project.seedEnvelope(targetChannel, type);
  await handleEnvelope(services, event);
  return event;
}

const getTokenReference = () =>
  project.getReference(channel, 'pushTokens', channel.receiverId);
const readToken = async () => (await getTokenReference().get()).get('token');

test.each(['reply', 'status', 'sim_list', 'pause'])(
  'sends no push for %s',
  async type => {
    await triggerEnvelope(type);

    expect(send).not.toHaveBeenCalled();
  },
);

test.each(['sms_in', 'unlink'])(
  'pushes only the link id, to the receiver only, for %s',
  async type => {
    await project.seedSubcollections(channel);

    await triggerEnvelope(type);

    expect(send.mock.calls).toEqual([[TOKEN, { linkId: channel.linkId }]]);
  },
);

describe('sms_in', () => {
  test('writes nothing to Firestore', async () => {
    const event = await project.seedEnvelope(channel, 'sms_in');
    async function readUpdateTimes() {
      const snapshots = await project.firestore.getAll(
        project.getReference(channel),
        project.getReference(channel, 'envelopes', event.envelopeId),
        getTokenReference(),
      );
      return snapshots.map(snapshot => snapshot.updateTime);
    }
    const expectedTimes = await readUpdateTimes();

    await handleEnvelope(services, event);

    expect(await readUpdateTimes()).toEqual(expectedTimes);
    expect(await project.listSubcollections(channel)).toEqual([
      'envelopes',
      'pushTokens',
    ]);
  });

  test('skips the push when a newer sms_in exists', async () => {
    await project.seedEnvelope(channel, 'sms_in', createTimestamp(MINUTE_MS));

    await triggerEnvelope('sms_in');

    expect(send).not.toHaveBeenCalled();
  });

  test.each([
    ['an older sms_in', 'sms_in', -MINUTE_MS],
    ['a newer status', 'status', MINUTE_MS],
  ])('pushes when %s exists', async (description, type, offsetMs) => {
    await project.seedEnvelope(channel, type, createTimestamp(offsetMs));

    await triggerEnvelope('sms_in');

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('pushes once for a batch that shares one timestamp', async () => {
    const createdAt = createTimestamp();
    const events = await Promise.all(
      Array.from({ length: 20 }, () =>
        project.seedEnvelope(channel, 'sms_in', createdAt),
      ),
    );

    await Promise.all(events.map(event => handleEnvelope(services, event)));

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('skips the push for an envelope that is already deleted', async () => {
    const event = await project.seedEnvelope(channel, 'sms_in');
    await project.getReference(channel, 'envelopes', event.envelopeId).delete();

    await handleEnvelope(services, event);

    expect(send).not.toHaveBeenCalled();
  });

  test('skips the push without a warning when there is no token', async () => {
    await getTokenReference().delete();

    await triggerEnvelope('sms_in');

    expect(send).not.toHaveBeenCalled();
    expect(warn).not.toHaveBeenCalled();
  });

  test('deletes an invalid token', async () => {
    send.mockResolvedValue('invalid_token');

    await triggerEnvelope('sms_in');

    expect(await readToken()).toBeUndefined();
  });

  test('keeps a token that replaced the invalid one during the push', async () => {
    send.mockImplementation(async () => {
      await project.seedPushToken(channel, 'new-token');
      return 'invalid_token';
    });

    await triggerEnvelope('sms_in');

    expect(await readToken()).toBe('new-token');
  });
});

describe('a failed push', () => {
  beforeEach(() => {
    send.mockRejectedValue(
      Object.assign(new Error('Unexpected response'), {
        statusCode: 503,
        endpoint: 'https://push.invalid/subscription',
      }),
    );
  });

  test('leaves the envelope and the token in place', async () => {
    const { envelopeId } = await triggerEnvelope('sms_in');

    expect(await project.hasDocument(channel, 'envelopes', envelopeId)).toBe(
      true,
    );
    expect(await readToken()).toBe(TOKEN);
  });

  test('is logged without the endpoint', async () => {
    await triggerEnvelope('sms_in');

    expect(warn.mock.calls).toEqual([
      [
        'Push failed',
        {
          channelId: channel.channelId,
          cause: 'Unexpected response',
          statusCode: 503,
        },
      ],
    ]);
  });

  test('does not interrupt an unlink', async () => {
    await triggerEnvelope('unlink');

    expect(await project.listSubcollections(channel)).toEqual([]);
  });
});

describe('unlink', () => {
  test.each(['unused', 'redeemed', 'active', 'paused'])(
    'unlinks a channel that is %s',
    async stage => {
      const targetChannel = await project.seedChannel(stage);

      await triggerEnvelope('unlink', targetChannel);

      expect((await project.readChannel(targetChannel)).state).toBe('unlinked');
    },
  );

  test('sets the state before it pushes', async () => {
    let stateAtPush;
    send.mockImplementation(async () => {
      stateAtPush = (await project.readChannel(channel)).state;
    });

    await triggerEnvelope('unlink');

    expect(stateAtPush).toBe('unlinked');
  });

  test('sends no push to a receiver that was never confirmed', async () => {
    const pendingChannel = await project.seedChannel('redeemed');
    await project.seedPushToken(pendingChannel, TOKEN);

    await triggerEnvelope('unlink', pendingChannel);

    expect(send).not.toHaveBeenCalled();
  });

  test('has no further effect when it is repeated', async () => {
    const event = await triggerEnvelope('unlink');
    const expectedChannel = await project.readChannel(channel);

    await handleEnvelope(services, event);

    expect(await project.readChannel(channel)).toEqual(expectedChannel);
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('completes an attempt that failed after setting the state', async () => {
    const unlinkedChannel = await project.seedChannel('unlinked');
    await project.seedSubcollections(unlinkedChannel);

    await triggerEnvelope('unlink', unlinkedChannel);

    expect(await project.listSubcollections(unlinkedChannel)).toEqual([]);
  });

  test('does not recreate a purged channel', async () => {
    await project.getReference(channel).delete();

    await triggerEnvelope('unlink');

    expect(await project.hasDocument(channel)).toBe(false);
  });
});
