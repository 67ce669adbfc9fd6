// Firebase Auth checks the saved user online at every start, and deletes it
// after any failure except a network error, even after a 503. An anonymous user
// can't sign in again, so that would end every link. Auth has no option for
// this, so the global `fetch` turns such a response into a network error.

/** The REST endpoints of that check, with the errors which mean that the user is gone. */
const USER_ENDPOINTS = [
  {
    path: 'identitytoolkit.googleapis.com/v1/accounts:lookup',
    permanentErrors: ['USER_NOT_FOUND'],
  },
  {
    path: 'securetoken.googleapis.com/v1/token',
    permanentErrors: [
      'INVALID_REFRESH_TOKEN',
      'TOKEN_EXPIRED',
      'USER_DISABLED',
      'USER_NOT_FOUND',
    ],
  },
];

const originalFetch = globalThis.fetch;

async function rejectTransientError(response, { path, permanentErrors }) {
  if (!response.ok) {
    const { error } = await response.clone().json();
    if (!permanentErrors.includes(error.message)) {
      throw new TypeError(`${path} answered with status ${response.status}`);
    }
  }
  return response;
}

async function fetchWithAuthFilter(resource, options) {
  const response = await originalFetch(resource, options);
  const endpoint = USER_ENDPOINTS.find(({ path }) =>
    String(resource).includes(path),
  );
  return endpoint ? rejectTransientError(response, endpoint) : response;
}

/** Call this before `initializeAuth`. It is idempotent. */
export function installAuthFetch() {
  globalThis.fetch = fetchWithAuthFilter;
}
