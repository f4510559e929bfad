import { densityInput, densityOf, type Chart, type DensityEntry, type WriteBody } from '@dermomap/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { showRefusal } from '@/components/forms/showRefusal';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { Button, Card, DocumentationNote, FormField, Inline, Notice, Stack, Text } from '@/components/ui';
import { useConfirm, useFontScale, useLeaveGuard, useToast } from '@/components/ui';
import { newId, useCan, useWrite } from '@/state';
import { CountedPair } from './CountedPair';
import { Counting } from './Counting';

/** The first takes a line, and the other two share one where their labels fit. */
const MEASURES = [
  { name: 'hairs_per_cm2', label: 'Hairs per cm²', unit: '', width: 600 },
  { name: 'fu_per_cm2', label: 'Follicular units per cm²', unit: '', width: 165 },
  { name: 'thin_pct', label: 'Thin hairs', unit: '%', width: 90 },
] as const;

type Name = (typeof MEASURES)[number]['name'];
type Values = WriteBody<'density.update'>;

const asTyped = (values: Partial<Record<Name, number | null>> = {}): Record<Name, string> => ({
  hairs_per_cm2: String(values.hairs_per_cm2 ?? ''),
  fu_per_cm2: String(values.fu_per_cm2 ?? ''),
  thin_pct: String(values.thin_pct ?? ''),
});

function DensityForm(props: {
  entry?: DensityEntry;
  onSave: (values: Values) => Promise<boolean>;
}): ReactElement {
  const { entry, onSave } = props;
  const fontScale = useFontScale();
  const form = useForm({
    resolver: zodResolver(densityInput),
    values: asTyped(entry),
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  useLeaveGuard(isDirty);

  const save = form.handleSubmit(async (body) => {
    try {
      if (await onSave(body)) form.reset(asTyped(body), { keepDirtyValues: false });
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return (
    <>
      <Inline align="flex-start" wrap>
        {MEASURES.map(({ width, ...measure }) => (
          <View key={measure.name} style={{ flexGrow: 1, flexShrink: 1, flexBasis: width * fontScale }}>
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
    </>
  );
}

function Measures({ entry }: { entry: DensityEntry }): ReactElement {
  const fontScale = useFontScale();
  return (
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
  );
}

/** A close-up's density: counted on it, or typed from another device's software. */
export function DensityCard(props: { chart: Chart; closeUpId: string; editable: boolean }): ReactNode {
  const { chart, closeUpId, editable } = props;
  const { submitOrHold } = useWrite();
  const write = useQuickWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const mayDelete = useCan('curate');
  const [typing, setTyping] = useState(false);
  const closeUp = chart.close_ups.find(({ id }) => id === closeUpId);
  const entry = densityOf(chart, closeUpId);
  if (!closeUp) return null;

  async function save(body: Values): Promise<boolean> {
    if (entry?.count && !body.count) {
      const question = {
        title: 'Replace the count?',
        message: 'Typed values take its place, and its marks are deleted.',
      };
      if (!(await confirm({ ...question, confirmLabel: 'Replace', danger: true }))) return false;
    }
    const outcome = await submitOrHold(
      entry
        ? { kind: 'density.update', id: entry.id, body }
        : { kind: 'density.create', id: newId(), body: { ...body, closeup_id: closeUpId } },
      [],
      chart.patient.id,
    );
    toast(
      outcome === 'saved' ? 'Density saved' : 'This encounter has changed. The density is held in Uploads.',
    );
    setTyping(false);
    return true;
  }
  const remove = ({ id, count }: DensityEntry): void =>
    write(
      { kind: 'density.delete', id, body: {} },
      count
        ? {
            title: 'Remove this count?',
            message: 'Its marks are deleted.',
            confirmLabel: 'Remove',
            danger: true,
          }
        : undefined,
    );

  const typed = editable && (typing || !entry?.count);
  return (
    <Card overline="Hair density">
      {typed && <DensityForm entry={entry} onSave={save} />}
      {!typed && (entry ? <Measures entry={entry} /> : <Text color="secondary">Not entered.</Text>)}
      {/* It stays mounted, so that a count under way outlives a colleague's signature. */}
      <Counting {...{ chart, closeUp, entry, editable }} onSave={(count) => save({ count })} />
      <CountedPair {...{ chart, closeUp, entry }} />
      {editable && entry && (
        <Inline gap={0} justify="center" wrap>
          {!typed && (
            <Button compact variant="quiet" label="Type values instead" onPress={() => setTyping(true)} />
          )}
          {mayDelete && (
            <Button compact variant="quiet" label="Remove density" onPress={() => remove(entry)} />
          )}
        </Inline>
      )}
      <DocumentationNote />
    </Card>
  );
}
