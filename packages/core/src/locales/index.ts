// Written by `npm run translations`.
import type { Locale } from 'date-fns';

export interface Catalogue {
  messages: Record<string, string>;
  dates: Locale;
}

export const CATALOGUES = [
  {
    code: 'es',
    name: 'Español',
    load: async (): Promise<Catalogue> => ({
      messages: (await import('./es.json', { with: { type: 'json' } })).default,
      dates: (await import('date-fns/locale/es')).es,
    }),
  },
];
