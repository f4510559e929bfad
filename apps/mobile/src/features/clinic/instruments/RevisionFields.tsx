import { MAX_BANDS, type ChoiceItem, type Definition, type MeasurementItem } from '@dermomap/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Chip, Field, IconButton, Inline, Stack, Text } from '@/components/ui';

type TypedBand = { grade: number; from: string; exclusive?: boolean; points: string };

/** A correction as typed. It has the shape that the server takes. */
export interface TypedRevision {
  reason: string;
  checked_against_paper: boolean;
  points: Record<string, string[]>;
  bands: Record<string, TypedBand[]>;
}

interface FieldsProps {
  revision: TypedRevision;
  /** By path, such as `points.eyebrows.1`. */
  errors: Record<string, string>;
  onChange: (revision: TypedRevision) => void;
}

// A fraction needs a slash, which no numeric keypad has.
const POINTS = { maxLength: 12, autoCorrect: false, autoCapitalize: 'none' } as const;

function PointFields({ item, revision, errors, onChange }: FieldsProps & { item: ChoiceItem }): ReactElement {
  const points = revision.points[item.id] ?? item.options.map((option) => option.points);
  const set = (at: number, text: string): void =>
    onChange({
      ...revision,
      points: { ...revision.points, [item.id]: points.map((old, index) => (index === at ? text : old)) },
    });
  return (
    <Inline wrap gap="sm" align="flex-start">
      {item.options.map(({ label }, index) => (
        <View key={label} style={{ flex: 1, minWidth: 96 }}>
          <Field
            {...POINTS}
            label={label}
            aria-label={`${item.label}, ${label}: points`}
            value={points[index]}
            error={errors[`points.${item.id}.${index}`]}
            onChangeText={(text) => set(index, text)}
          />
        </View>
      ))}
    </Inline>
  );
}

function BandFields({
  item,
  revision,
  errors,
  onChange,
}: FieldsProps & { item: MeasurementItem }): ReactElement {
  const bands = revision.bands[item.id] ?? item.bands.map((band) => ({ ...band, from: `${band.from}` }));
  const setAll = (next: TypedBand[]): void =>
    onChange({ ...revision, bands: { ...revision.bands, [item.id]: next } });
  return (
    <Stack>
      {bands.map((band, index) => {
        const set = (change: Partial<TypedBand>): void =>
          setAll(bands.map((old) => (old === band ? { ...old, ...change } : old)));
        const name = `${item.label}, grade ${band.grade}`;
        const path = `bands.${item.id}.${index}`;
        return (
          <Stack key={band.grade} gap="xs">
            <Inline gap="sm">
              <Text variant="label" style={{ flex: 1 }}>
                Grade {band.grade}
              </Text>
              <Chip
                label="Start excluded"
                aria-label={`${name}: start excluded`}
                selected={!!band.exclusive}
                onPress={() => set({ exclusive: !band.exclusive })}
              />
              <IconButton
                variant="plain"
                color="secondary"
                icon="trash-outline"
                label={`Remove ${name}`}
                disabled={bands.length === 1}
                onPress={() => setAll(bands.filter((old) => old !== band))}
              />
            </Inline>
            <Inline gap="sm" align="flex-start">
              <Stack grow>
                <Field
                  hideLabel
                  label={`${name}: start`}
                  unit={item.unit}
                  inputMode="decimal"
                  maxLength={12}
                  value={band.from}
                  error={errors[`${path}.from`]}
                  onChangeText={(from) => set({ from })}
                />
              </Stack>
              <Stack grow>
                <Field
                  {...POINTS}
                  hideLabel
                  label={`${name}: points`}
                  unit="points"
                  value={band.points}
                  error={errors[`${path}.points`]}
                  onChangeText={(points) => set({ points })}
                />
              </Stack>
            </Inline>
          </Stack>
        );
      })}
      {bands.length < MAX_BANDS && (
        <Button
          compact
          variant="quiet"
          icon="add"
          label="Add a grade"
          aria-label={`Add a grade to ${item.label}`}
          onPress={() => setAll([...bands, { grade: (bands.at(-1)?.grade ?? 0) + 1, from: '', points: '' }])}
        />
      )}
    </Stack>
  );
}

/** A card for each item whose points or bands can be corrected. */
export function RevisionFields({
  definition,
  ...props
}: FieldsProps & { definition: Definition }): ReactElement[] {
  return definition.items
    .filter((item) => item.kind !== 'number')
    .map((item) => (
      <Card key={item.id}>
        <Text variant="strong">{item.label}</Text>
        {item.kind === 'choice' ? (
          <PointFields {...props} item={item} />
        ) : (
          <BandFields {...props} item={item} />
        )}
      </Card>
    ));
}
