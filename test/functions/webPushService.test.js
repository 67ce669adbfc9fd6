import { generateVAPIDKeys } from 'web-push';
import { createWebPushService } from '../../functions/src/webPushService';
import { startPushServer } from './support/pushServer';

const LINK_ID = '3f0c1a52-7d0e-4b6a-9c41-5e8b2d7f6a10';
const vapidDetails = {
  subject: 'mailto:operator@example.com',
  ...generateVAPIDKeys(),
};
let server;

beforeEach(async () => {
  server = await startPushServer();
});

afterEach(() => server.close());

function sendPush(payload = { linkId: LINK_ID }) {
  const { agent, host, token } = server;
  return createWebPushService({
    vapidDetails,
    agent,
    allowedHosts: [host],
  }).send(token, payload);
}

test('sends a body that decrypts to the link id and nothing else', async () => {
  await sendPush({ linkId: LINK_ID, channelId: 'not-for-the-push-service' });

  expect(server.requests.map(({ body }) => server.decryptBody(body))).toEqual([
    `{"linkId":"${LINK_ID}"}`,
  ]);
});

test('asks for urgent delivery under one topic', async () => {
  await sendPush();

  expect(server.requests[0].headers).toMatchObject({
    urgency: 'high',
    topic: 'sync',
    ttl: '2419200',
  });
});

test('identifies the operator with its VAPID key and subject', async () => {
  await sendPush();

  const [, jwt, publicKey] = server.requests[0].headers.authorization.match(
    /^vapid t=(.+), k=(.+)$/,
  );
  expect(publicKey).toBe(vapidDetails.publicKey);
  expect(JSON.parse(Buffer.from(jwt.split('.')[1], 'base64url'))).toMatchObject(
    {
      aud: `https://${server.host}`,
      sub: vapidDetails.subject,
    },
  );
});

test.each([
  [201, 'sent'],
  [404, 'invalid_token'],
  [410, 'invalid_token'],
])('reports status %d as %s', async (statusCode, expectedResult) => {
  server.setStatusCode(statusCode);

  expect(await sendPush()).toBe(expectedResult);
});

test.each([307, 403, 429, 500])(
  'rejects after one request on status %d',
  async statusCode => {
    server.setStatusCode(statusCode);

    await expect(sendPush()).rejects.toMatchObject({ statusCode });
    expect(server.requests).toHaveLength(1);
  },
);

test('refuses an endpoint off the default allow-list before any request', async () => {
  const pushService = createWebPushService({
    vapidDetails,
    agent: server.agent,
  });

  const result = await pushService.send(server.token, { linkId: LINK_ID });

  expect(result).toBe('invalid_token');
  expect(server.requests).toEqual([]);
});
