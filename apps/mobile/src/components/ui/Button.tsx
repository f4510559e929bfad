import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, shadow, size, space, type ColorName } from '@/constants';
import { themedStyles, useTheme } from '@/state/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useCramped } from './useCramped';

/** `primary` is the one main action of a screen; `quiet` has no ground. */
export type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  iconAfter?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Lower, with smaller text: for actions inside rows and cards. */
  compact?: boolean;
}

const INK: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'error',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  iconAfter,
  busy = false,
  compact = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const cramped = useCramped();
  const ink = INK[variant];
  const corners = { borderRadius: compact ? radius.field : radius.button };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[
        styles.button,
        corners,
        styles[variant],
        compact && styles.compact,
        cramped && styles.cramped,
        disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.gradientStart, colors.gradientEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, corners]}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && !cramped && icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={18} color={ink} />}
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: 'raised' | 'well' | 'plain' | 'accent';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  color = variant === 'accent' ? 'onAccent' : 'text',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.round, styles[variant], rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.control,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.lg, gap: 6 },
  cramped: { paddingHorizontal: space.md },
  primary: { backgroundColor: colors.gradientEnd, ...shadow.card },
  secondary: { backgroundColor: colors.well, borderWidth: 1, borderColor: `${colors.accent}40` },
  quiet: { paddingHorizontal: space.md },
  danger: { borderWidth: 1, borderColor: `${colors.error}80` },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, position: 'relative' },
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.card, ...shadow.card },
  well: { backgroundColor: colors.well },
  plain: {},
  accent: { backgroundColor: colors.accent },
}));
