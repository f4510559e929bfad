const listeners = new Set<(state: object) => void>();
let state = { isConnected: true, isInternetReachable: true };

/** Switches the phone's network on or off. */
export function setConnected(connected: boolean) {
  state = { isConnected: connected, isInternetReachable: connected };
  for (const listener of listeners) listener(state);
}

export function addEventListener(listener: (state: object) => void) {
  listeners.add(listener);
  listener(state);
  return () => void listeners.delete(listener);
}

export const configure = () => {};
export const fetch = async () => state;
export const refresh = () => fetch();

export default { addEventListener, configure, fetch, refresh };
