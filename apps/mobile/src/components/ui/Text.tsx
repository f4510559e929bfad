import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MOST_GROWTH, typography, type ColorName, type TextVariant } from '@/constants';
import { useTheme } from '@/state/theme';
import { useScaledType } from './fontScale';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A palette colour. Captions default to `secondary` and overlines to `accent`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for scores and counts. */
  tabular?: boolean;
  /** Struck through, for what was entered in error. */
  struck?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = { caption: 'secondary', overline: 'accent' };

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  // Left, or a right-to-left name would stand at the far edge from the line beneath it.
  align = 'left',
  tabular,
  struck,
  level,
  maxFontSizeMultiplier = MOST_GROWTH[variant],
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const scaled = useScaledType([variants[variant], style], maxFontSizeMultiplier);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        variants[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        struck && styles.struck,
        style,
        scaled,
      ]}
    />
  );
}

const variants = StyleSheet.create({ ...typography });
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
