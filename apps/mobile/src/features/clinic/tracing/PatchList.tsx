import type { TracedPatch } from '@dermomap/core';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip, Choice, IconButton, Inline, Stack } from '@/components/ui';
import { space } from '@/constants';

const LOSSES = [25, 50, 75, 100].map((value) => ({ value, label: value === 100 ? 'Bare' : `${value}%` }));

interface PatchListProps {
  patches: readonly TracedPatch[];
  selected: number;
  onSelect: (index: number) => void;
  onLoss: (loss: number) => void;
  onRemove: () => void;
}

/** Picks a patch, to mark it as partly thinned or to remove it. */
export function PatchList({ patches, selected, onSelect, onLoss, onRemove }: PatchListProps): ReactElement {
  return (
    <>
      <Inline align="flex-end" gap="xs">
        <Stack grow>
          <Choice
            label={`Hair lost in patch ${selected + 1}`}
            options={LOSSES}
            value={patches[selected]?.loss}
            onChange={onLoss}
          />
        </Stack>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={`Remove patch ${selected + 1}`}
          onPress={onRemove}
        />
      </Inline>
      {patches.length > 1 && (
        <ScrollView horizontal role="group" aria-label="Patches" contentContainerStyle={{ gap: space.xs }}>
          {patches.map(({ loss }, index) => (
            <Chip
              key={index}
              label={`Patch ${index + 1}${loss < 100 ? ` · ${loss}%` : ''}`}
              selected={index === selected}
              onPress={() => onSelect(index)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}
