import { withUnit, type NumberItem } from '@dermomap/core';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Inline, useFontScale, useTheme } from '@/components/ui';

interface PresetsProps {
  label: string;
  item: NumberItem;
  value: number | undefined;
  /** Gives true if it moved on to another question. */
  onChoose: (value: number) => boolean;
  /** Adds "Trace" after the last preset. */
  onTrace?: () => void;
}

/** Longer than the gap in a double tap, and shorter than a look at the next photo. */
const SETTLING_MS = 400;

/** Buttons, not radios: choosing one moves on, which an arrow key must not do. */
export function Presets({ label, item, value, onChoose, onTrace }: PresetsProps): ReactElement {
  const { colors } = useTheme();
  const [settling, setSettling] = useState(false);
  useEffect(() => {
    if (!settling) return;
    const timer = setTimeout(() => setSettling(false), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [settling]);
  const cell = [styles.preset, { minWidth: 44 * useFontScale() }];
  const button = { role: 'button', 'aria-checked': undefined, disabled: settling } as const;

  return (
    <Inline role="group" aria-label={label} wrap gap={4}>
      {item.presets?.map((preset) => (
        <Chip
          key={preset}
          {...button}
          aria-label={withUnit(preset, item.unit)}
          label={`${preset}`}
          selected={preset === value}
          onPress={() => setSettling(onChoose(preset))}
          style={cell}
        />
      ))}
      {onTrace && (
        <Chip
          {...button}
          label="Trace"
          selected={false}
          onPress={onTrace}
          style={[cell, styles.trace, { borderColor: colors.accent }]}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Undimmed while settling, which would flicker.
  preset: { flexGrow: 1, flexBasis: '12.6%', paddingHorizontal: 0, opacity: 1 },
  trace: { borderWidth: 1.5, backgroundColor: 'transparent' },
});
