// Runs before Expo replaces `fetch` with its native one, which cannot reach a server from Jest.
globalThis.nodeFetch = globalThis.fetch;
