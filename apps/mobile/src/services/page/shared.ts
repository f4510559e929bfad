import { createStore } from 'zustand/vanilla';

export type Claim = 'owned' | 'other_tab' | 'insecure';

/** `open` is set once a browser has downloaded a newer build. It reloads the page into that build. */
export const newVersion = createStore<{ open?: () => void }>(() => ({}));
