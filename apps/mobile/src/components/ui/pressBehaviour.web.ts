import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

export const NATIVE_DRIVER: boolean = false;

/** Browsers have no haptics. */
export function pressFeedback(): void {}

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const control = event.currentTarget;
  const step = STEPS[event.key];
  const group = control.closest('[role="radiogroup"], [role="tablist"]');
  if (event.key === ' ') {
    event.preventDefault();
    control.click();
  } else if (step && group) {
    event.preventDefault();
    const options = [
      ...group.querySelectorAll<HTMLElement>(':is([role="radio"], [role="tab"]):not([aria-disabled="true"])'),
    ];
    const next = options.at((options.indexOf(control) + step) % options.length);
    next?.focus();
    next?.click();
  }
}

/** react-native-web gives Space to buttons only, and arrow keys to nothing. */
export function keyboardProps(role: Role): object {
  return ['radio', 'checkbox', 'switch', 'tab'].includes(role) ? { onKeyDown } : {};
}
