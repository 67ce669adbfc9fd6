const { sendNotification } = require('web-push');
const { parseSubscription } = require('./pushSubscription');

/**
 * @typedef {object} PushService
 * @property {(token: string, payload: { linkId: string }) => Promise<'sent' | 'invalid_token'>} send
 *   `invalid_token` means that `token` can never work. Other failures reject.
 */

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * The longest that push services accept. A push is useful after its envelope is
 * purged too: the receiver writes its presence, and the sharer uploads again.
 */
const TIME_TO_LIVE_SECONDS = 28 * 24 * 60 * 60;

/**
 * A push replaces an undelivered one with the same topic. A subscription has
 * one link, so a constant is enough, and `linkId` stays out of the headers.
 */
const TOPIC = 'sync';

const EXPIRED_SUBSCRIPTION_STATUS_CODES = [404, 410];

/**
 * @param {object} options
 * @param {{ subject: string, publicKey: string, privateKey: string }} options.vapidDetails
 * @param {string[]} [options.allowedHosts] Defaults to the browsers' push hosts.
 * @param {import('node:https').Agent} [options.agent]
 * @returns {PushService}
 */
function createWebPushService({ vapidDetails, allowedHosts, agent }) {
  return {
    async send(token, { linkId }) {
      const subscription = parseSubscription(token, allowedHosts);
      if (!subscription) {
        return 'invalid_token';
      }
      try {
        await sendNotification(subscription, JSON.stringify({ linkId }), {
          vapidDetails,
          agent,
          timeout: REQUEST_TIMEOUT_MS,
          topic: TOPIC,
          TTL: TIME_TO_LIVE_SECONDS,
          urgency: 'high',
        });
        return 'sent';
      } catch (error) {
        if (EXPIRED_SUBSCRIPTION_STATUS_CODES.includes(error.statusCode)) {
          return 'invalid_token';
        }
        throw error;
      }
    },
  };
}

module.exports = { createWebPushService };
