import {
  formatDate,
  i18n,
  isolated,
  translated,
  viewName,
  type AngleCode,
  type PhotoSet,
  type Slot,
} from '@dermomap/core';

export function sourceName(source: PhotoSet['source']): string {
  return source === 'clinic' ? i18n.t('Clinic visit') : i18n.t('Home photos');
}

/** For chips, where the everyday name is too long. */
const SHORT_NAMES: Record<AngleCode, string> = {
  frontal: /* i18n */ 'Hairline',
  vertex: /* i18n */ 'Top',
  left: /* i18n */ 'Left',
  right: /* i18n */ 'Right',
  posterior: /* i18n */ 'Back of head',
  midline_part: /* i18n */ 'Parting',
};

export function shortViewName(view: Slot): string {
  return view.angle_code ? translated(SHORT_NAMES[view.angle_code]) : viewName(view);
}

export function viewsInWords(views: readonly Slot[]): string {
  return views.map((view) => isolated(viewName(view))).join(', ');
}

export function longDate(date: string): string {
  // A date-fns pattern, which each language gives in its own order.
  return formatDate(date, translated(/* i18n */ 'd MMMM yyyy'));
}

export function intervalInWords(days: number): string {
  if (days === 365) return i18n.t('Every year');
  if (days % 91 === 0) return i18n.t('Every {months} months', { months: (days / 91) * 3 });
  return days % 7 === 0
    ? i18n.t('{weeks, plural, one {Every week} other {Every # weeks}}', { weeks: days / 7 })
    : i18n.t('Every {days} days', { days });
}

/** Facts parted by dots. Unlike in `factLine`, each may wrap, as a name or a sentence must in large text. */
export function looseLine(facts: readonly (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? isolated(fact) : [])).join(' · ');
}
