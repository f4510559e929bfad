import { densityInput, densityOf, type Chart, type DensityEntry } from '@dermomap/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  Card,
  DocumentationNote,
  FormField,
  Inline,
  messageOf,
  Notice,
  Stack,
  Text,
  useFontScale,
  useLeaveGuard,
  useToast,
} from '@/components/ui';
import { newId, useCan, useWrite } from '@/state';

const MEASURES = [
  { name: 'hairs_per_cm2', label: 'Hairs per cm²', unit: '' },
  { name: 'fu_per_cm2', label: 'Follicular units per cm²', unit: '' },
  { name: 'thin_pct', label: 'Thin hairs', unit: '%' },
] as const;

/** The first takes a line, and the other two share one where their labels fit. */
const FIELD_WIDTHS = { hairs_per_cm2: 600, fu_per_cm2: 165, thin_pct: 90 };

function DensityForm({
  closeUpId,
  entry,
}: {
  closeUpId: string;
  entry: DensityEntry | undefined;
}): ReactElement {
  const { submit } = useWrite();
  const toast = useToast();
  const fontScale = useFontScale();
  const mayDelete = useCan('curate');
  const text = (value: number | null | undefined): string => String(value ?? '');
  const form = useForm({
    resolver: zodResolver(densityInput),
    values: {
      hairs_per_cm2: text(entry?.hairs_per_cm2),
      fu_per_cm2: text(entry?.fu_per_cm2),
      thin_pct: text(entry?.thin_pct),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  useLeaveGuard(isDirty);
  const report = (error: unknown): void => form.setError('root', { message: messageOf(error) });

  const save = form.handleSubmit(async (body) => {
    try {
      await submit(
        entry
          ? { kind: 'density.update', id: entry.id, body }
          : { kind: 'density.create', id: newId(), body: { ...body, closeup_id: closeUpId } },
      );
      form.reset(
        {
          hairs_per_cm2: text(body.hairs_per_cm2),
          fu_per_cm2: text(body.fu_per_cm2),
          thin_pct: text(body.thin_pct),
        },
        { keepDirtyValues: false },
      );
      toast('Density saved');
    } catch (error) {
      report(error);
    }
  });

  return (
    <>
      <Inline align="flex-start" wrap>
        {MEASURES.map((measure) => (
          <View
            key={measure.name}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: FIELD_WIDTHS[measure.name] * fontScale }}
          >
            <FormField
              {...measure}
              control={form.control}
              inputMode="decimal"
              onSubmitEditing={() => void save()}
            />
          </View>
        ))}
      </Inline>
      {errors.root && <Notice tone="error" message={errors.root.message} />}
      {(isDirty || !entry) && <Button label="Save density" busy={isSubmitting} onPress={() => void save()} />}
      {entry && mayDelete && !isDirty && (
        <Button
          compact
          variant="quiet"
          label="Remove density"
          onPress={() => void submit({ kind: 'density.delete', id: entry.id, body: {} }).catch(report)}
        />
      )}
    </>
  );
}

export function DensityCard({
  chart,
  closeUpId,
  editable,
}: {
  chart: Chart;
  closeUpId: string;
  editable: boolean;
}): ReactElement {
  const entry = densityOf(chart, closeUpId);
  const fontScale = useFontScale();
  return (
    <Card overline="Hair density">
      {editable && <DensityForm closeUpId={closeUpId} entry={entry} />}
      {!editable && !entry && <Text color="secondary">Not entered.</Text>}
      {!editable && entry && (
        <Inline align="flex-start" wrap>
          {MEASURES.map(({ name, label, unit }) => (
            <Stack key={name} gap={0} style={{ flexGrow: 1, flexBasis: 84 * fontScale }}>
              <Text variant="title" tabular>
                {entry[name] === null ? '–' : `${entry[name]}${unit}`}
              </Text>
              <Text variant="caption">{label}</Text>
            </Stack>
          ))}
        </Inline>
      )}
      <DocumentationNote />
    </Card>
  );
}
