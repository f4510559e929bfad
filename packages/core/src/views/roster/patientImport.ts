import { z } from 'zod';

export const SPREADSHEET_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

/** What a column can hold, as the user is told it. */
export const IMPORT_FIELDS = {
  name: 'Full name',
  first_name: 'First name',
  last_name: 'Last name',
  chart_no: 'Chart number',
  birth_date: 'Date of birth',
  sex: 'Sex',
} as const;
export type ImportField = keyof typeof IMPORT_FIELDS;

const position = z.coerce.number<number>().int().min(0).max(999);

/** Which column holds what, counted from 0. */
export const importColumnsSchema = z
  .object({
    name: position,
    first_name: position,
    last_name: position,
    chart_no: position,
    birth_date: position,
    sex: position,
  })
  .partial();
export type ImportColumns = z.infer<typeof importColumnsSchema>;

/** The user's answers. With any column given, none is recognised by its title. */
export const importChoicesSchema = importColumnsSchema.extend({
  sheet: position.optional(),
  date_order: z.enum(['day_first', 'month_first']).optional(),
  century: z
    .enum(['1900s', 'latest'])
    .optional()
    .describe('For a year of two digits. `latest` is the latest that is not in the future.'),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

export const importRowSchema = z.object({
  row: z.int().describe('As a spreadsheet numbers it, from 1.'),
  display_name: z.string(),
  chart_no: z.string(),
  birth_date: z.string().nullable(),
  sex: z.string().nullable(),
  problem: z.string().nullable().describe('Why the row cannot be added.'),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importPreviewSchema = z.object({
  items: z.array(importRowSchema),
  sheets: z.array(z.string()).describe("A workbook's sheets. `sheet` is the one that was read."),
  sheet: z.int(),
  headings: z.array(z.object({ title: z.string(), example: z.string() })),
  columns: importColumnsSchema,
  questions: z
    .array(z.enum(['date_order', 'century']))
    .describe('What the file leaves open, whether or not the request has answered it.'),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importOutcomeSchema = z.object({
  added: z.int(),
  skipped: z.array(z.object({ chart_no: z.string(), problem: z.string() })),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;
