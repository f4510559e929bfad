// react-native-web sizes text in pixels and always reports a font scale of 1, so it ignores the browser's setting.
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { create } from 'zustand';

const USUAL_PIXELS = 16;

const measure = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PIXELS;
const useMeasured = create<number>(measure);

// No event tells of a change in the setting, but it resizes whatever is measured in rem.
const probe = document.body.appendChild(document.createElement('div'));
probe.style.cssText = 'position: fixed; width: 1rem; visibility: hidden';
new ResizeObserver(() => useMeasured.setState(measure())).observe(probe);

export function useFontScale(): number {
  return useMeasured();
}

export function useScaledType(style: StyleProp<TextStyle>, most?: number | null): TextStyle | undefined {
  const scale = Math.min(useFontScale(), most || Infinity);
  if (scale === 1) return undefined;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
