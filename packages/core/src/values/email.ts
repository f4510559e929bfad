import punycode from 'punycode.js';
import { z } from 'zod';
import { withoutInvisibles } from './text';

const ATOM = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[\\p{L}\\p{N}](?:[\\p{L}\\p{M}\\p{N}-]*[\\p{L}\\p{M}\\p{N}])?';
const ADDRESS = new RegExp(`^${ATOM}(?:\\.${ATOM})*@(?:${LABEL}\\.)+(?=\\p{L}.)${LABEL}$`, 'u');

/** Browsers hand over `müller.example` as `xn--mller-kva.example`. Both must name one account. */
function inOneSpelling(typed: string): string {
  const address = withoutInvisibles(typed).normalize('NFKC').trim().toLowerCase().replaceAll('’', "'");
  try {
    return ADDRESS.test(address) ? punycode.toUnicode(address) : address;
  } catch {
    return '';
  }
}

export const emailSchema = z
  .string('E-mail is required.')
  .max(254, { abort: true, error: /* i18n */ 'E-mail is too long.' })
  .overwrite(inOneSpelling)
  .refine((address) => ADDRESS.test(address), /* i18n */ 'E-mail must look like name@example.org.');
