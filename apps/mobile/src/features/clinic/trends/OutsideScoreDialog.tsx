import {
  findVersion,
  isUsable,
  versionsOf,
  type Chart,
  type Instrument,
  type OutsideScore,
  type Write,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { Button, FormDateField, FormField, Choice, Toggle } from '@/components/ui';
import { newId, today } from '@/state';

interface OutsideScoreDialogProps {
  chart: Chart;
  instruments: readonly Instrument[];
  /** The instruments to choose among. */
  codes: readonly string[];
  /** Undefined records a new one. */
  row?: OutsideScore;
  onClose: () => void;
}

/** A total from before or elsewhere, under the version of the definition that it was made with. */
export function OutsideScoreDialog({
  chart,
  instruments,
  codes,
  row,
  onClose,
}: OutsideScoreDialogProps): ReactElement {
  const write = useQuickWrite();
  const usable = (code: string): Instrument[] => versionsOf(instruments, code).filter(isUsable);
  const defaultValues = {
    instrument_code: codes[0] ?? '',
    instrument_version: row?.instrument_version ?? '',
    date: row?.date ?? '',
    result: `${row?.result ?? ''}`,
    source: row?.source ?? '',
    baseline: false,
  };
  const form = useForm({ defaultValues });
  const [code, picked] = useWatch({ control: form.control, name: ['instrument_code', 'instrument_version'] });
  const versions = usable(code);
  const definition = findVersion(versions, code, picked) ?? versions[0];

  function writeFor({ baseline, instrument_code, ...typed }: typeof defaultValues): Write[] {
    const fields = { ...typed, instrument_version: definition?.version };
    if (row) return [{ kind: 'outside_score.update', id: row.id, body: fields }];
    const id = newId();
    const named = { patient_id: chart.patient.id, instrument_code };
    const recorded: Write = { kind: 'outside_score.create', id, body: { ...named, ...fields } };
    return baseline
      ? [recorded, { kind: 'baseline.choose', id: newId(), body: { ...named, outside_score_id: id } }]
      : [recorded];
  }
  function remove({ id }: OutsideScore): void {
    const chosen = chart.baselines.some(({ outside_score_id }) => outside_score_id === id);
    const message = chosen
      ? 'It is the baseline. The earliest signed clinic score will take its place.'
      : undefined;
    const question = { title: 'Remove this outside score?', message, confirmLabel: 'Remove', danger: true };
    write({ kind: 'outside_score.delete', id, body: {} }, question, onClose);
  }

  return (
    <WriteDialog
      title={codes.length === 1 ? `Outside ${definition?.name} score` : 'Outside score'}
      message="A total from before or elsewhere. It is marked as outside wherever it shows, and patients do not see it."
      {...{ form, writeFor, onClose }}
    >
      {codes.length > 1 && (
        <Choice
          label="Instrument"
          options={codes.map((value) => ({ value, label: usable(value)[0]?.name ?? value }))}
          value={code}
          onChange={(value) => form.setValue('instrument_code', value)}
        />
      )}
      {versions.length > 1 && (
        <Choice
          label="Made with version"
          variant="chips"
          options={versions.map(({ version, revised }) => ({
            value: version,
            label: version,
            detail: revised ? 'Revised here' : 'As shipped',
          }))}
          value={definition?.version}
          onChange={(value) => form.setValue('instrument_version', value, { shouldDirty: true })}
        />
      )}
      <FormDateField control={form.control} name="date" label="Date" max={today()} />
      <FormField
        control={form.control}
        name="result"
        label="Total"
        hint={`From ${definition?.range_min} to ${definition?.range_max}`}
        inputMode="decimal"
      />
      <FormField control={form.control} name="source" label="Source" hint="Such as a referral letter" />
      {row ? (
        <Button compact variant="danger" label="Remove outside score" onPress={() => remove(row)} />
      ) : (
        <Controller
          control={form.control}
          name="baseline"
          render={({ field }) => (
            <Toggle flush label="Use it as the baseline" value={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </WriteDialog>
  );
}
