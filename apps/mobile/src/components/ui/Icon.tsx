import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants';
import { useTheme } from '@/state/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the palette, such as `overPhoto.ink`. */
  tint?: string;
  /** For an icon that means something alone. Without it, screen readers skip the icon. */
  label?: string;
}

// Browsers paint unpositioned text beneath an absolutely placed ground, such as a gradient.
const ABOVE_GROUND = { position: 'relative' } as const;

export function Icon({ name, size = 20, color = 'text', tint, label }: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyph = (
    <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} style={ABOVE_GROUND} />
  );
  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}

/** An icon on a round, sand-coloured ground. */
export function IconDisc({ size = 40, color = 'accent', ...icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.well,
      }}
    >
      <Icon {...icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}
