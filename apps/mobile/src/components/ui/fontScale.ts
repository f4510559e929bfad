import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than usual the user has set text: 2 is 200%. Size with it whatever has to hold text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** What to add to a text's style for it to follow that setting. A phone needs nothing: it scales text itself. */
export function useScaledType(_style: StyleProp<TextStyle>, _most?: number | null): TextStyle | undefined {
  return undefined;
}
