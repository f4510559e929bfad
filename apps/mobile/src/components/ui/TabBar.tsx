import { i18n, translated } from '@dermomap/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants';
import { useLanguage } from '@/state/language';
import { themedStyles, useWide } from '@/state/theme';
import { BrandMark } from './BrandMark';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An icon that has both a filled and an outline form. */
type PairedIcon<Name = IconName> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export interface TabItem {
  /** The route's file name. */
  name: string;
  label: string;
  icon: PairedIcon;
  /** How many things wait in the tab. */
  count?: number;
}

export interface TabBarProps {
  tabs: readonly TabItem[];
  current: string | undefined;
  onSelect: (name: string) => void;
  /** A narrow sidebar, which leaves a working screen its width. */
  rail?: boolean;
}

/** Along the bottom of a phone, or down the side of a wide window. */
export function TabBar({ tabs, current, onSelect, rail = false }: TabBarProps): ReactElement {
  const styles = useStyles();
  const side = useWide();
  const wide = side && !rail;
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  return (
    <View
      key={language}
      role="navigation"
      style={
        side
          ? [styles.side, rail && styles.rail, { paddingTop: insets.top }]
          : [styles.bottom, { paddingBottom: insets.bottom }]
      }
    >
      {side && (
        <Inline gap={10} style={[styles.brand, rail && styles.railBrand]}>
          <BrandMark size={34} />
          {wide && (
            <Text variant="heading" maxFontSizeMultiplier={1.2}>
              Dermomap
            </Text>
          )}
        </Inline>
      )}
      <View role="tablist" style={side ? styles.sideTabs : styles.bottomTabs}>
        {tabs.map(({ name, icon, count, ...tab }) => {
          const label = translated(tab.label);
          const active = name === current;
          const ink = active ? 'accent' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              aria-label={count ? i18n.t('{label}, {count} waiting', { label, count }) : label}
              onPress={() => onSelect(name)}
              style={
                wide ? [styles.sideTab, active && styles.active] : [styles.bottomTab, !rail && styles.share]
              }
            >
              {!side && active && <View style={styles.bar} />}
              <View style={!wide && [styles.pill, active && styles.active]}>
                <Icon name={active ? icon : `${icon}-outline`} size={21} color={ink} />
              </View>
              <Text variant={wide ? 'strong' : 'tag'} color={ink} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
              {count ? (
                <View style={[styles.count, wide ? styles.sideCount : styles.bottomCount]}>
                  <Text variant="tag" color="onAccent" tabular maxFontSizeMultiplier={1.2}>
                    {count > 99 ? '99+' : count}
                  </Text>
                </View>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bottom: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.sheet },
  bottomTabs: { flexDirection: 'row', width: '100%', maxWidth: size.readingWidth, alignSelf: 'center' },
  share: { flex: 1 },
  rail: { width: size.rail, paddingHorizontal: 0 },
  railBrand: { justifyContent: 'center' },
  bottomTab: { alignItems: 'center', gap: 2, paddingVertical: 10, outlineOffset: -4 },
  bar: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  pill: { width: 48, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  active: { backgroundColor: colors.well },
  side: {
    width: 224,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  brand: { paddingHorizontal: space.sm, paddingVertical: space.xl + space.xs },
  sideTabs: { gap: space.xs },
  sideTab: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  sideCount: { marginLeft: 'auto' },
  bottomCount: { position: 'absolute', top: 6, left: '50%', marginLeft: space.sm },
}));
