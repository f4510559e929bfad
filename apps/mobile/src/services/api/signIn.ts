import type { Session, SignInCode } from '@dermomap/core';
import { ApiError } from './errors';
import type { Call } from './transport';

export type Tokens = Pick<Session, 'token' | 'refresh_token'>;

export interface SignInPorts {
  exchange(call: Call): Promise<unknown>;
  /** Stores the new tokens before their first use, which spends the old refresh token. */
  onRenewed(session: Session): Promise<void>;
  /** The server no longer accepts this sign-in, or no longer admits it to the practice named. */
  onDenied(code: string, practiceId: string | undefined): void;
}

/** A wrong password is a 401 too, but says nothing about the tokens. */
const DENIALS: string[] = [
  'unauthenticated',
  'token_expired',
  'deactivated',
  'needs_second_factor',
] satisfies SignInCode[];

function isDenial(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401 && DENIALS.includes(error.code);
}

/** One account's tokens. Calls that find the token expired share one refresh, and are then repeated. */
export class SignIn {
  private renewal: Promise<void> | undefined;

  constructor(
    private tokens: Tokens,
    private readonly ports: SignInPorts,
  ) {}

  async call(call: Call, practiceId?: string): Promise<unknown> {
    const attempt = (token: string): Promise<unknown> =>
      this.ports.exchange({
        ...call,
        headers: {
          ...call.headers,
          authorization: `Bearer ${token}`,
          ...(practiceId && { 'x-practice-id': practiceId }),
        },
      });

    for (let renewed = false; ; renewed = true) {
      const { token } = this.tokens;
      try {
        return await attempt(token);
      } catch (error) {
        if (!isDenial(error)) throw error;
        // A refresh withdraws the old token, also from a call that was already on its way.
        await this.renewal;
        if (token !== this.tokens.token) continue;
        if (error.code !== 'token_expired') this.ports.onDenied(error.code, practiceId);
        if (error.code !== 'token_expired' || renewed) throw error;
        await (this.renewal ??= this.renew().finally(() => (this.renewal = undefined)));
      }
    }
  }

  get refreshToken(): string {
    return this.tokens.refresh_token;
  }

  replace(tokens: Tokens): void {
    this.tokens = tokens;
  }

  private async renew(): Promise<void> {
    try {
      const body = { refresh_token: this.tokens.refresh_token };
      const session = (await this.ports.exchange({ method: 'POST', path: '/auth/refresh', body })) as Session;
      await this.ports.onRenewed(session);
      this.tokens = session;
    } catch (error) {
      if (isDenial(error)) this.ports.onDenied(error.code, undefined);
      throw error;
    }
  }
}
