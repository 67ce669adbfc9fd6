/** Returns the origins that the app calls for the Firebase project `projectId`. */
function listFirebaseOrigins(projectId) {
  return [
    'https://firestore.googleapis.com',
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
    `https://us-central1-${projectId}.cloudfunctions.net`,
  ];
}

function buildContentSecurityPolicy({
  connectSources,
  frameSources = ["'none'"],
}) {
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native for Web and expo-font create style elements at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "font-src 'self'",
    "manifest-src 'self'",
    "worker-src 'self'",
    `connect-src 'self' ${connectSources.join(' ')}`,
    `frame-src ${frameSources.join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Returns the response headers for a static host, in the common `_headers` format. */
function buildHeadersFile(policy) {
  return `/*
  Content-Security-Policy: ${policy}; frame-ancestors 'none'
  Cross-Origin-Opener-Policy: same-origin
  Permissions-Policy: camera=(self), geolocation=(), microphone=()
  Referrer-Policy: strict-origin
  Strict-Transport-Security: max-age=31536000
  X-Content-Type-Options: nosniff
/
  Cache-Control: no-cache
/index.html
  Cache-Control: no-cache
/service-worker.js
  Cache-Control: no-cache
/_expo/static/*
  Cache-Control: public, max-age=31536000, immutable
`;
}

module.exports = {
  buildContentSecurityPolicy,
  buildHeadersFile,
  listFirebaseOrigins,
};
