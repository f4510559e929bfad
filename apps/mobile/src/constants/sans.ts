/** Phones use the system's own sans. */
export const SANS: string | undefined = undefined;
