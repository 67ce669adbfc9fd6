const { initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');
const { onDocumentCreated } = require('firebase-functions/firestore');
const { onCall } = require('firebase-functions/https');
const { setGlobalOptions } = require('firebase-functions/options');
const { defineSecret, defineString } = require('firebase-functions/params');
const { onSchedule } = require('firebase-functions/scheduler');
const { createLinkCode } = require('./src/createLinkCode');
const { handleEnvelope } = require('./src/handleEnvelope');
const { PURGE_TIMEOUT_MS } = require('./src/limits');
const { purgeRelay } = require('./src/purgeRelay');
const { redeemCode } = require('./src/redeemCode');
const { REQUEST_SCHEMAS, parseRequest } = require('./src/requests');
const { resolveLinkCode } = require('./src/resolveLinkCode');
const { setLinkState } = require('./src/setLinkState');
const { createWebPushService } = require('./src/webPushService');

/**
 * @typedef {object} ServerServices
 * @property {import('firebase-admin/firestore').Firestore} firestore
 * @property {import('./src/webPushService').PushService | null} pushService
 *   Null when the operator has left VAPID_PUBLIC_KEY empty.
 */

// The app calls this region, and its Content-Security-Policy allows no other.
setGlobalOptions({ region: 'us-central1' });

const vapidPublicKey = defineString('VAPID_PUBLIC_KEY', {
  description: 'Web Push public key (base64url). Empty turns Web Push off.',
});
const vapidSubject = defineString('VAPID_SUBJECT', {
  description: 'A mailto: or https: URL at which push services can reach you.',
});
const vapidPrivateKey = defineSecret('VAPID_PRIVATE_KEY');

const firestore = getFirestore(initializeApp());

/**
 * Call it inside a handler: parameters have no value while the module loads.
 *
 * @returns {ServerServices}
 */
function createServices() {
  const vapidDetails = {
    subject: vapidSubject.value(),
    publicKey: vapidPublicKey.value(),
    privateKey: vapidPrivateKey.value(),
  };
  const pushService = vapidDetails.publicKey
    ? createWebPushService({ vapidDetails })
    : null;
  return { firestore, pushService };
}

function defineCallable(schema, handleRequest) {
  return onCall(request =>
    handleRequest(firestore, parseRequest(schema, request)),
  );
}

exports.createLinkCode = defineCallable(
  REQUEST_SCHEMAS.createLinkCode,
  createLinkCode,
);
exports.resolveLinkCode = defineCallable(
  REQUEST_SCHEMAS.resolveLinkCode,
  resolveLinkCode,
);
exports.redeemCode = defineCallable(REQUEST_SCHEMAS.redeemCode, redeemCode);
exports.setLinkState = defineCallable(
  REQUEST_SCHEMAS.setLinkState,
  setLinkState,
);

exports.handleEnvelope = onDocumentCreated(
  {
    document: 'channels/{channelId}/envelopes/{envelopeId}',
    retry: true,
    secrets: [vapidPrivateKey],
  },
  event =>
    handleEnvelope(createServices(), {
      ...event.params,
      type: event.data.get('type'),
    }),
);

exports.purgeRelay = onSchedule(
  {
    schedule: '0 * * * *',
    timeZone: 'Etc/UTC',
    retryCount: 3,
    timeoutSeconds: PURGE_TIMEOUT_MS / 1000,
    secrets: [vapidPrivateKey],
  },
  () => purgeRelay(createServices(), Date.now()),
);
