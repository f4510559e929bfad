import { formatDate } from '../../values/dates';
import type { Baseline } from './baseline';
import { withUnit } from '../../instruments/breakdown';
import type { Definition, Item } from '../../instruments/definitions/schema';
import { exact, formatResult } from '../../instruments/engine';

/** A result beside its baseline, in words that give no verdict. */
export interface BaselineChange {
  /** "−38.4 points", "No change", "Baseline" or "Not compared". */
  headline: string;
  /** "56% below baseline (68.0)", or why there is no figure. */
  detail: string;
  /** Null for the baseline itself, and across definition versions. */
  points: number | null;
  /** Signed. Also null when the baseline is 0. */
  percent: number | null;
}

function signed(amount: number, digits: string): string {
  return `${amount < 0 ? '−' : '+'}${digits}`;
}

/** Whole percent, unless that would turn a small change into none or a near-total one into 100%. */
function percentOf(points: number, base: number): number | null {
  if (base === 0) return null;
  const share = exact(Math.abs(points)).div(exact(base)).mul(100);
  const whole = share.round(0).valueOf();
  const shown = whole === 0 || whole === 100 ? share.round(2).valueOf() : whole;
  return points < 0 ? -shown : shown;
}

function difference(value: number, from: number): number {
  return exact(value).sub(exact(from)).valueOf();
}

/** "Baseline", "Outside baseline" or, for a patient who cannot see the baseline, "First shared". */
export function baselineName({ kind }: Pick<Baseline, 'kind'>): string {
  return kind === 'outside' ? 'Outside baseline' : kind === 'first_shared' ? 'First shared' : 'Baseline';
}

/** Worked out from the results as displayed. Undefined when either has no result. */
export function changeFromBaseline(
  definition: Definition,
  score: { id?: string; result: number | null },
  baseline: Baseline | undefined,
): BaselineChange | undefined {
  if (baseline?.result == null || score.result === null) return undefined;
  const name = baselineName(baseline).toLowerCase();
  const none = { points: null, percent: null };
  if (score.id === baseline.score_id) {
    return { ...none, headline: baselineName(baseline), detail: 'Change is measured from this score' };
  }
  if (baseline.instrument_version !== definition.version) {
    const detail = `The ${name} used version ${baseline.instrument_version} of ${definition.name}`;
    return { ...none, headline: 'Not compared', detail };
  }

  const points = difference(score.result, baseline.result);
  const percent = percentOf(points, baseline.result);
  const base = `(${formatResult(definition, baseline.result)})`;
  const since = baseline.kind === 'first_shared' && `since ${formatDate(baseline.date)} ${base}`;
  if (points === 0) {
    return {
      points,
      percent,
      headline: 'No change',
      detail: since ? `Same ${since}` : `Same as ${name} ${base}`,
    };
  }
  const [relative, comparative] = points < 0 ? ['below', 'lower'] : ['above', 'higher'];
  const words = since ? `${comparative} ${since}` : `${relative} ${name} ${base}`;
  return {
    points,
    percent,
    headline: `${signed(points, formatResult(definition, Math.abs(points)))} points`,
    detail:
      percent === null ? words.charAt(0).toUpperCase() + words.slice(1) : `${Math.abs(percent)}% ${words}`,
  };
}

/** "+0.5 cm". Measurements mean the same in every version of a definition, so they are always subtracted. */
export function measuredChange(
  item: Item,
  value: number | undefined,
  from: number | undefined,
): string | null {
  if (item.kind !== 'measurement' || value === undefined || from === undefined) return null;
  const change = difference(value, from);
  return change === 0 ? 'no change' : withUnit(signed(change, `${Math.abs(change)}`), item.unit);
}
