import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Watcher {
  onNetwork(connected: boolean): void;
  onForeground(active: boolean): void;
}

/** Reports the system's network flag, and the app coming and going. Returns what stops it. */
export function watchSystem({ onNetwork, onForeground }: Watcher): () => void {
  // By default the library polls an outside address. Only the clinic's own server matters here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let connected = true;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== connected) onNetwork((connected = isConnected));
  });
  const appState = AppState.addEventListener('change', (state) => onForeground(state === 'active'));
  return () => {
    stopNetwork();
    appState.remove();
  };
}
