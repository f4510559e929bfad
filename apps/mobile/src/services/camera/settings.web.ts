export const SETTINGS_HINT: string =
  /* i18n */ "Allow the camera in your browser's site settings, behind the icon at the left of the address bar.";

/** A page cannot link to the browser's settings. */
export const openSettings: (() => void) | null = null;
