import {
  LIMITS,
  SPREADSHEET_TYPES,
  type ImportChoices,
  type ImportOutcome,
  type ImportPreview,
  type ImportRow,
} from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ChosenFile } from '@/services/files';
import { useApi, useSent } from '@/state';

interface Spreadsheet {
  name: string;
  bytes: Uint8Array;
}

export interface Reading {
  file: Spreadsheet;
  choices: ImportChoices;
  preview: ImportPreview;
}

export interface PatientImport {
  reading: Reading | undefined;
  busy: boolean;
  error: Error | null;
  open(file: ChosenFile): void;
  /** Reads the same file again with other answers. */
  choose(choices: ImportChoices): void;
  add(rows: ImportRow[]): void;
  /** Grows while the rows are being added. */
  outcome: ImportOutcome | undefined;
  done: boolean;
}

async function spreadsheetOf(file: ChosenFile): Promise<Spreadsheet> {
  try {
    if (/\.(xls|xlsb|ods|numbers)$/i.test(file.name))
      throw new Error(`${file.name} is not a CSV or xlsx file. Save it as "Excel Workbook (.xlsx)".`);
    if (file.size > LIMITS.importBytes)
      throw new Error(
        `${file.name} is larger than ${LIMITS.importBytes / 2 ** 20} MB. Split it into several.`,
      );
    return { name: file.name, bytes: await file.read() };
  } finally {
    file.release();
  }
}

export function usePatientImport(): PatientImport {
  const api = useApi();
  const sent = useSent();
  const [reading, setReading] = useState<Reading>();
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const [done, setDone] = useState(false);
  const work = useMutation({ mutationFn: (step: () => Promise<void>) => step(), gcTime: 0 });

  async function read(file: Spreadsheet, choices: ImportChoices): Promise<void> {
    // A patient still waiting on this device may hold one of the file's chart numbers.
    await sent().catch(() => undefined);
    const query = Object.entries(choices).flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${value}`,
    );
    const type = SPREADSHEET_TYPES[/\.xls[xm]$/i.test(file.name) ? 'xlsx' : 'csv'];
    const preview = await api.ask<ImportPreview>(
      `/patient-imports/preview?${query.join('&')}`,
      file.bytes,
      type,
    );
    setReading({ file, choices, preview });
  }

  async function add(rows: ImportRow[]): Promise<void> {
    let total: ImportOutcome = { added: 0, skipped: [] };
    setOutcome(total);
    for (let start = 0; start < rows.length; start += LIMITS.importBatch) {
      const items = rows.slice(start, start + LIMITS.importBatch);
      // Only the last batch has the screens fetch their data again.
      const send = start + items.length < rows.length ? api.ask : api.post;
      const { added, skipped } = await send<ImportOutcome>('/patient-imports', { items });
      total = { added: total.added + added, skipped: [...total.skipped, ...skipped] };
      setOutcome(total);
    }
    setDone(true);
  }

  return {
    reading,
    outcome,
    done,
    busy: work.isPending,
    error: work.error,
    open(file) {
      setReading(undefined);
      setOutcome(undefined);
      work.mutate(async () => read(await spreadsheetOf(file), {}));
    },
    choose: (choices) => reading && work.mutate(() => read(reading.file, choices)),
    add: (rows) => work.mutate(() => add(rows)),
  };
}
