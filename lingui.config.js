import { readdirSync } from 'node:fs';
import { formatter } from '@lingui/format-json';

const folder = 'packages/core/src/locales';
const catalogues = readdirSync(folder).filter((file) => file.endsWith('.json'));

export default {
  locales: catalogues.map((file) => file.replace('.json', '')),
  format: formatter({ style: 'minimal' }),
  orderBy: 'messageId',
  catalogs: [
    {
      path: `${folder}/{locale}`,
      include: ['packages/core/src', 'apps/server/src', 'apps/mobile/src'],
      exclude: ['**/*.test.*', '**/testing/**'],
    },
  ],
};
