import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { overPhoto, radius, space } from '@/constants';
import { useTheme } from '@/state/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  /** `photo` is the dark pill that lies on an image. Scores take no coloured tone. */
  tone?: 'accent' | 'secondary' | 'done' | 'waiting' | 'error' | 'photo';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Any larger, and a pill hides what it labels. */
const MOST_GROWTH_ON_PHOTO = 1.3;

export function Badge({ label, tone = 'accent', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const [ink, backgroundColor] =
    tone === 'photo' ? [overPhoto.ink, overPhoto.pill] : [colors[tone], colors.well];
  return (
    <View style={[styles.place, style]}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} tint={ink} />}
        <Text
          variant="tag"
          tabular
          maxFontSizeMultiplier={tone === 'photo' ? MOST_GROWTH_ON_PHOTO : undefined}
          style={{ color: ink, flexShrink: 1 }}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as narrow as its label in a column, and centred in a row.
  place: { alignItems: 'flex-start', maxWidth: '100%' },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
});
