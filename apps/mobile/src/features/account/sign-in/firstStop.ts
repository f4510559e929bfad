import { routes } from '@/constants';

let codeOwed = false;

/** Whoever signs in with an address that is not confirmed is sent a code, and asked for it first. */
export function askToConfirm(owed = true): void {
  codeOwed = owed;
}

/** True once. A phone reloads the page while its owner reads the mail, and another code would replace that one. */
export function takeOwedCode(): boolean {
  const owed = codeOwed;
  codeOwed = false;
  return owed;
}

export function firstStop(): string {
  return codeOwed ? routes.confirmEmail() : routes.start();
}
