import { Linking } from 'react-native';

export const SETTINGS_HINT: string = /* i18n */ 'Allow the camera for Dermomap in Settings.';

/** Null where there is no way to link to them. */
export const openSettings: (() => void) | null = () => void Linking.openSettings();
