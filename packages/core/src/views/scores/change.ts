import {
  exact,
  formatResult,
  resultOf,
  withUnit,
  type Definition,
  type Inputs,
  type Item,
} from '../../instruments';
import { i18n, localNumber } from '../../values/language';
import { formatDate } from '../../values';
import type { Baseline } from './baseline';

/** A result beside its baseline, in words that give no verdict. */
export interface BaselineChange {
  /** "−38.4 points", "No change", "Baseline" or "Not compared". */
  headline: string;
  /** "56.4% below baseline (68.0)", or why there is no figure. */
  detail: string;
  /** The baseline's total under the score's version. This and `points` are null where nothing is subtracted. */
  base: number | null;
  points: number | null;
  /** Signed, with one decimal. Also null when the baseline is 0. */
  percent: number | null;
}

function signed(amount: number, digits: string): string {
  return `${amount < 0 ? '−' : '+'}${digits}`;
}

/** Rounded toward zero, so that a change never reads as reaching a threshold that it falls short of. */
function percentOf(points: number, base: number): number | null {
  if (base === 0) return null;
  const share = exact(Math.abs(points)).div(exact(base)).mul(100).floor(1).valueOf();
  return points < 0 ? 0 - share : share;
}

function difference(value: number, from: number): number {
  return exact(value).sub(exact(from)).valueOf();
}

/** "Baseline", "Outside baseline" or, for a patient who cannot see the baseline, "First shared". */
export function baselineName({ kind }: Pick<Baseline, 'kind'>): string {
  return kind === 'outside'
    ? 'Outside baseline'
    : kind === 'first_shared'
      ? i18n.t('First shared')
      : i18n.t('Baseline');
}

function detailOf(
  { kind, date: day }: Baseline,
  points: number,
  percent: number | null,
  base: string,
): string {
  const share = percent !== null && localNumber(Math.abs(percent).toFixed(1));
  if (kind === 'first_shared') {
    const date = formatDate(day);
    if (points === 0) return i18n.t('Same since {date} ({base})', { date, base });
    if (!share) return i18n.t('Higher since {date} ({base})', { date, base });
    return points < 0
      ? i18n.t('{share}% lower since {date} ({base})', { share, date, base })
      : i18n.t('{share}% higher since {date} ({base})', { share, date, base });
  }
  if (kind === 'outside') {
    const relation =
      points === 0 ? 'Same as' : !share ? 'Above' : `${share}% ${points < 0 ? 'below' : 'above'}`;
    return `${relation} outside baseline (${base})`;
  }
  if (points === 0) return i18n.t('Same as baseline ({base})', { base });
  if (!share) return i18n.t('Above baseline ({base})', { base });
  return points < 0
    ? i18n.t('{share}% below baseline ({base})', { share, base })
    : i18n.t('{share}% above baseline ({base})', { share, base });
}

/**
 * Worked out from the results as displayed. A baseline made with another version is first worked out again from its
 * inputs. Undefined when either has no result, and before the baseline's date.
 */
export function changeFromBaseline(
  definition: Definition,
  score: { id?: string; date: string; result: number | null },
  baseline: Baseline | undefined,
): BaselineChange | undefined {
  if (baseline?.result == null || score.result === null || score.date < baseline.date) return undefined;
  const none = { base: null, points: null, percent: null };
  if (score.id === baseline.score_id) {
    return {
      ...none,
      headline: baselineName(baseline),
      detail: i18n.t('Change is measured from this score'),
    };
  }
  const { version } = definition;
  const reworked = baseline.instrument_version !== version;
  const base = reworked ? baseline.inputs && resultOf(definition, baseline.inputs) : baseline.result;
  if (base === null) {
    const detail = `The outside baseline used version ${baseline.instrument_version} of ${definition.name}`;
    return { ...none, headline: 'Not compared', detail };
  }

  const points = difference(score.result, base);
  const percent = percentOf(points, base);
  const total = localNumber(formatResult(definition, base));
  const change = signed(points, localNumber(formatResult(definition, Math.abs(points))));
  return {
    ...{ base, points, percent },
    headline: points === 0 ? i18n.t('No change') : i18n.t('{change} points', { change }),
    detail: detailOf(
      baseline,
      points,
      percent,
      reworked ? i18n.t('{total}, worked out again under version {version}', { total, version }) : total,
    ),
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

/** The inputs that a score's are set beside. There are none for the baseline itself, or before it. */
export function baselineInputsFor(
  score: { id?: string; date: string },
  baseline: Baseline | undefined,
): Inputs | undefined {
  if (!baseline || baseline.score_id === score.id || score.date < baseline.date) return undefined;
  return baseline.inputs ?? undefined;
}
