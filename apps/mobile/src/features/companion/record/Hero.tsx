import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, SchemeScope, Stack, Text, Touchable, useFontScale, useTheme } from '@/components/ui';
import { palettes, radius, size, space } from '@/constants';

export interface Stat {
  value: string;
  label: string;
  onPress: () => void;
}

export interface HeroProps {
  overline: string;
  title: string;
  stats: Stat[];
  /** Beside the title. */
  action?: ReactNode;
}

const GROUNDS = {
  light: [palettes.light.gradientStart, palettes.light.gradientEnd],
  dark: ['#54483A', '#332B22'],
} as const;

/** The gradient header of Home. Its text is white in both themes. */
export function Hero({ overline, title, stats, action }: HeroProps): ReactElement {
  const { scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const flexBasis = 84 * useFontScale();
  return (
    <LinearGradient
      colors={GROUNDS[scheme]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, { paddingTop: top + space.xxl }]}
    >
      <View style={styles.upperDisc} />
      <View style={styles.lowerDisc} />
      <SchemeScope value="light">
        <Stack gap="lg" style={styles.column}>
          <Inline>
            <Stack gap={2} grow>
              <Text color="onAccent">{overline}</Text>
              <Text variant="display" color="onAccent" level={1}>
                {title}
              </Text>
            </Stack>
            {action}
          </Inline>
          <Inline gap={10} align="stretch" wrap>
            {stats.map(({ value, label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={[styles.tile, { flexBasis }]}>
                <Text variant="heading" color="onAccent">
                  {value}
                </Text>
                <Text variant="tag" color="onAccent" style={styles.label}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </Inline>
        </Stack>
      </SchemeScope>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: 'hidden',
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  upperDisc: {
    position: 'absolute',
    width: 260,
    height: 260,
    borderRadius: radius.round,
    top: -90,
    right: -80,
    backgroundColor: 'rgba(203, 174, 128, 0.14)',
  },
  lowerDisc: {
    position: 'absolute',
    bottom: 0,
    width: 150,
    height: 110,
    borderTopRightRadius: 110,
    backgroundColor: 'rgba(26, 23, 20, 0.1)',
  },
  column: { width: '100%', maxWidth: size.readingWidth, alignSelf: 'center', paddingHorizontal: space.edge },
  tile: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.28)',
    backgroundColor: 'rgba(26, 23, 20, 0.16)',
  },
  label: { fontWeight: '500' },
});
