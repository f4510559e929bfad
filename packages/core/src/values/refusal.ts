import type { z } from 'zod';

const STATUS_BY_CODE = {
  invalid: 422,
  forbidden: 403,
  not_found: 404,
  id_taken: 409,
  chart_no_taken: 409,
  encounter_signed: 409,
  encounter_not_signed: 409,
  changed_since_review: 409,
  uploads_pending: 409,
  already_reviewed: 409,
  entered_in_error: 409,
  instrument_not_approved: 422,
  site_limit: 422,
  daily_limit: 422,
  link_invalid: 422,
  last_admin: 409,
  role_held: 409,
  second_factor_required: 409,
  not_invited: 409,
} as const;

export type RefusalCode = keyof typeof STATUS_BY_CODE;

export interface FieldError {
  /** A dotted path into the request body, such as `inputs.vertex`. */
  field: string;
  message: string;
}

/** A rule said no. The message is for the user; the server sends it as a problem document. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly errors: FieldError[] = [],
  ) {
    super(message);
    this.name = 'Refusal';
    this.status = STATUS_BY_CODE[code];
  }
}

export function invalid(...errors: FieldError[]): Refusal {
  return new Refusal('invalid', errors.map((error) => error.message).join(' '), errors);
}

/** Parses a value, or throws a refusal that names each bad field. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw invalid(...parsed.error.issues.map(({ path, message }) => ({ field: path.join('.'), message })));
}
