import { IMPORT_FIELDS, importColumnsSchema, isolated, type ImportChoices } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Card, Choice, Inline, SelectField, Stack, useFontScale } from '@/components/ui';
import type { Reading } from './usePatientImport';

const NONE = 'none';
const ORDERS = [
  { value: 'day_first', label: 'Day first', detail: '03/04 is 3 April' },
  { value: 'month_first', label: 'Month first', detail: '03/04 is March 4' },
] as const;
const CENTURIES = [
  { value: 'latest', label: 'Last 100 years', detail: '85 is 1985, 12 is 2012' },
  { value: '1900s', label: 'All in the 1900s', detail: '85 is 1985, 12 is 1912' },
] as const;

interface ColumnChoicesProps {
  reading: Reading;
  onChange(choices: ImportChoices): void;
}

/** Which column is which, and whatever the file leaves open about its dates. */
export function ColumnChoices({ reading: { preview, choices }, onChange }: ColumnChoicesProps): ReactElement {
  const { headings, columns, questions, sheets, sheet } = preview;
  const flexBasis = 200 * useFontScale();
  const options = [
    { value: NONE, label: 'Not in the file' },
    ...headings.map(({ title, example }, index) => ({
      value: String(index),
      label: isolated(title || `Column ${index + 1}`) + (example && `: ${isolated(example)}`),
    })),
  ];
  return (
    <Card overline="Columns">
      {sheets.length > 1 && (
        <SelectField
          label="Sheet"
          options={sheets.map((label, index) => ({ value: String(index), label }))}
          value={String(sheet)}
          onChange={(value) => onChange({ sheet: Number(value) })}
        />
      )}
      <Inline wrap align="flex-start">
        {importColumnsSchema.keyof().options.map((field) => (
          <Stack key={field} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
            <SelectField
              label={IMPORT_FIELDS[field]}
              options={options}
              value={String(columns[field] ?? NONE)}
              onChange={(value) =>
                onChange({
                  // Answers about dates were given for the column that they were asked of.
                  ...(field === 'birth_date' ? { sheet } : choices),
                  ...columns,
                  [field]: value === NONE ? undefined : Number(value),
                })
              }
            />
          </Stack>
        ))}
      </Inline>
      {questions.includes('date_order') && (
        <Choice
          label="Which comes first in the dates of birth?"
          options={ORDERS}
          value={choices.date_order}
          onChange={(date_order) => onChange({ ...choices, date_order })}
        />
      )}
      {questions.includes('century') && (
        <Choice
          label="Which years do two digits mean?"
          options={CENTURIES}
          value={choices.century}
          onChange={(century) => onChange({ ...choices, century })}
        />
      )}
    </Card>
  );
}
