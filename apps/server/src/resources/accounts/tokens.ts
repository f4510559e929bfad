import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Services } from '../../platform/store/services';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database keeps in place of a token. */
export function digestOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** A digest that needs the server's key, for what is short enough to guess: codes and addresses. */
export function keyedDigest({ keys }: Pick<Services, 'keys'>, ...parts: string[]): string {
  return createHmac('sha256', keys.tokens).update(JSON.stringify(parts)).digest('base64url');
}

/** The instant that lies `ms` from now. */
export function fromNow({ clock }: Pick<Services, 'clock'>, ms = 0): string {
  return new Date(clock().getTime() + ms).toISOString();
}

/** A link into the web app. Browsers send no fragment, so the token reaches no proxy's log. */
export function linkTo(publicUrl: string, screen: 'setup' | 'invite' | 'magic', token: string): string {
  return `${publicUrl}/app/${screen}#${token}`;
}
