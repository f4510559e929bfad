import type { KeyboardEvent } from 'react';

export function digitKeys(onDigit: (digit: number) => void): object {
  return {
    tabIndex: -1,
    onKeyDown({ key, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent) {
      if (/^\d$/.test(key) && !(repeat || altKey || ctrlKey || metaKey)) onDigit(Number(key));
    },
  };
}

export const STARTS_FOCUSED: boolean = globalThis.matchMedia('(pointer: fine)').matches;
