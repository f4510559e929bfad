// Written by `npm run translations`.
export { es as dates } from 'date-fns/locale/es';
export { default as messages } from './es.json' with { type: 'json' };
