// The preset replaces `fetch` with one that needs a native module.
globalThis.fetch = globalThis.nodeFetch;
