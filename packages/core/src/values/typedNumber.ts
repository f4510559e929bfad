import { plainSigns } from './text';

export type TypedNumber =
  { value: number | null; problem?: undefined } | { value?: undefined; problem: string };

export interface NumberRule {
  label: string;
  min: number;
  max: number;
  /** A unit that may stand before or after the digits, such as `%`, or its spellings in lower case. */
  unit?: string | readonly string[];
  /** Takes no decimals, so that `3,650` and `1.000` can only be thousands. */
  whole?: boolean;
}

function withoutUnit(text: string, spellings: string[]): string {
  const [, before = '', digits = '', after = ''] = /^([^\d.,+-]*)([\d.,+-]*)(.*)$/s.exec(text) ?? [];
  return spellings.includes((before + after).trim()) ? digits : text;
}

/**
 * Reads a number as people type it: `12.5`, `12,5`, ` 50 % `, any script's digits. A blank is null, never zero.
 * Anything else, or a value out of range, gives a sentence that names the field.
 */
export function readNumber(typed: unknown, { label, min, max, unit = '', whole }: NumberRule): TypedNumber {
  if (typed == null) return { value: null };
  const range = `from ${min} to ${max}`;
  let value = typed;
  if (typeof typed === 'string') {
    const text = plainSigns(typed).trim().toLowerCase();
    if (text === '') return { value: null };
    const bare = withoutUnit(text, [unit].flat());
    const digits = whole && /^[1-9]\d{0,2}([.,]\d{3})+$/.test(bare) ? bare.replace(/\D/g, '') : bare;
    if (/^[1-9]\d{0,2},\d{3}$/.test(digits)) {
      return { problem: `${label}: ${digits} could be a decimal or thousands. Use a point for decimals.` };
    }
    value = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) : NaN;
  }
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    return { problem: `${label} must be a number ${range}.` };
  }
  if (whole && !Number.isInteger(value)) return { problem: `${label} must be a whole number ${range}.` };
  return value < min || value > max ? { problem: `${label} must be ${range}.` } : { value: value + 0 };
}
