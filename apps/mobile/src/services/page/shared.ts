import { createStore } from 'zustand/vanilla';

export type Claim = 'owned' | 'other_tab' | 'insecure';

/** `open` is set once a browser has downloaded a newer build. It reloads the page into that build. */
export const newVersion = createStore<{ open?: () => void }>(() => ({}));

/** False while a browser has not promised to keep this site's data. It may then clear it when the disk runs low. */
export const lastingStorage = createStore(() => true);
