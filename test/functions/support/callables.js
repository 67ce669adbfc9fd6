import { EMULATOR_PORTS, PROJECT_ID } from '../../../dev/emulatorConfig';
import { createPublicKey } from './project';

const SIGN_UP_URL = `http://127.0.0.1:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo`;
const FUNCTIONS_URL = `http://127.0.0.1:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Resolves with the result, or rejects with `status` and the error's details. */
export async function callFunction(functionName, data, idToken) {
  const { result, error } = await postJson(
    `${FUNCTIONS_URL}/${functionName}`,
    { data },
    idToken && { Authorization: `Bearer ${idToken}` },
  );
  if (error) {
    throw Object.assign(new Error(error.message), {
      status: error.status,
      ...error.details,
    });
  }
  return result;
}

/** Signs in a new anonymous user. */
export async function createUser() {
  const { localId, idToken } = await postJson(SIGN_UP_URL, {
    returnSecureToken: true,
  });
  return {
    uid: localId,
    idToken,
    createLinkCode: linkCode =>
      callFunction('createLinkCode', linkCode, idToken),
    resolveLinkCode: ({ channelId }) =>
      callFunction('resolveLinkCode', { channelId }, idToken),
    redeemCode: ({ channelId, nonce }, receiverPublicKey = createPublicKey()) =>
      callFunction(
        'redeemCode',
        { channelId, nonce, receiverPublicKey },
        idToken,
      ),
    setLinkState: ({ channelId }, state) =>
      callFunction('setLinkState', { channelId, state }, idToken),
  };
}

/** Returns `ok`, or the reason for which `call` was refused. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    error => error.reason ?? error.message,
  );
}
