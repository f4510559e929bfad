// Written by `npm run translations`.
import type { Locale } from 'date-fns';

export interface Catalogue {
  messages: Record<string, string>;
  dates: Locale;
}

export const CATALOGUES = [{ code: 'es', name: 'Español', load: (): Promise<Catalogue> => import('./es') }];
