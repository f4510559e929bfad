import type { TextInputProps } from 'react-native';

// The web's `selectTextOnFocus` selects on a timer. A quick first key can beat it, and the next key then replaces that one.
export const selectOnFocus: TextInputProps = {
  onFocus({ target }) {
    const input = target as unknown as HTMLInputElement;
    const { value } = input;
    input.select();
    // Safari drops a selection made during the focus event.
    setTimeout(() => document.activeElement === input && input.value === value && input.select());
  },
};
