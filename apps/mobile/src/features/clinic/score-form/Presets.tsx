import { withUnit, type NumberItem } from '@dermomap/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Inline } from '@/components/ui';

interface PresetsProps {
  label: string;
  item: NumberItem;
  value: number | undefined;
  onChoose: (value: number) => void;
}

/** Buttons, not radios: choosing one moves on, which an arrow key must not do. */
export function Presets({ label, item, value, onChoose }: PresetsProps): ReactElement {
  return (
    <Inline role="group" aria-label={label} wrap gap={6}>
      {item.presets?.map((preset) => (
        <Chip
          key={preset}
          role="button"
          aria-checked={undefined}
          aria-label={withUnit(preset, item.unit)}
          label={`${preset}`}
          selected={preset === value}
          onPress={() => onChoose(preset)}
          style={styles.preset}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, minWidth: 44, flexBasis: '12.4%', paddingHorizontal: 0 },
});
