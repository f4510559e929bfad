export type TypedNumber =
  { value: number | null; problem?: undefined } | { value?: undefined; problem: string };

export interface NumberRule {
  label: string;
  min: number;
  max: number;
  /** A unit that may follow the digits, such as `%` or `cm`. */
  unit?: string;
}

/**
 * Reads a number as people type it: `12.5`, `12,5`, ` 50 % `, full-width digits. A blank is null, never zero.
 * Anything else, or a value out of range, gives a sentence that names the field.
 */
export function readNumber(typed: unknown, { label, min, max, unit = '' }: NumberRule): TypedNumber {
  if (typed == null) return { value: null };
  const range = `from ${min} to ${max}`;
  let value = typed;
  if (typeof typed === 'string') {
    const text = typed.normalize('NFKC').trim().toLowerCase().replace('−', '-');
    if (text === '') return { value: null };
    const digits = unit && text.endsWith(unit) ? text.slice(0, -unit.length).trim() : text;
    if (/^[1-9]\d{0,2},\d{3}$/.test(digits)) {
      return { problem: `${label}: ${digits} could be a decimal or thousands. Use a point for decimals.` };
    }
    value = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) : NaN;
  }
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    return { problem: `${label} must be a number ${range}.` };
  }
  return value < min || value > max ? { problem: `${label} must be ${range}.` } : { value: value + 0 };
}
