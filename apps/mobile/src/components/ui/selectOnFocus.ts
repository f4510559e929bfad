import type { TextInputProps } from 'react-native';

/** Spread on a field, so that typing replaces its value. */
export const selectOnFocus: TextInputProps = { selectTextOnFocus: true };
