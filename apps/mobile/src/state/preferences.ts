import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/constants/colors';

export type ThemePreference = Scheme | 'auto';

/** This device's settings. They are stored unencrypted, so nothing about a patient belongs here. */
export interface Preferences {
  theme: ThemePreference;
  lock: boolean;
  /** Minutes without use before the app locks. */
  lockMinutes: number;
  reminders: boolean;
  hidePhotos: boolean;
  /** Of the spoken steps for home photos. */
  pace: 'slow' | 'steady' | 'quick';
  /** Null follows the device. */
  language: string | null;
}

const DEFAULTS: Preferences = {
  theme: 'auto',
  lock: false,
  lockMinutes: 5,
  reminders: false,
  hidePhotos: false,
  pace: 'steady',
  language: null,
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULTS, { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) }),
);

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}

export function usePreferencesLoaded(): boolean {
  return useSyncExternalStore(usePreferences.persist.onFinishHydration, usePreferences.persist.hasHydrated);
}
