import type { AngleCode } from '../../values/angles';
import type { Definition, Item } from './schema';
import { choice } from './items';

const BAND_STARTS = [
  { from: 0 },
  { from: 0, exclusive: true },
  { from: 1 },
  { from: 3 },
  { from: 5 },
  { from: 7 },
];
const SEVERITY = ['None', 'Mild', 'Severe'] as const;
const EXTENT = ['Under 25%', '25 to 75%', 'Over 75%'] as const;
const FREQUENCY = ['None', 'Occasional', 'Daily'] as const;

function recession(id: string, label: string, angle: AngleCode, pointsPerGrade: number): Item {
  const bands = BAND_STARTS.map((start, grade) => ({
    ...start,
    grade,
    points: String(grade * pointsPerGrade),
  }));
  const hint = 'Width of the band of recession';
  return { kind: 'measurement', group: 'extent', id, label, hint, angle, min: 0, max: 20, unit: 'cm', bands };
}

function inflammation(
  id: string,
  label: string,
  answers: readonly [string, string, string],
  middle: string,
  top: string,
): Item {
  return choice('inflammation', id, label, { [answers[0]]: '0', [answers[1]]: middle, [answers[2]]: top });
}

export const FFASS: Definition = {
  code: 'FFASS',
  name: 'FFASS',
  full_name: 'Frontal Fibrosing Alopecia Severity Score',
  version: '1',
  has_total: true,
  range_min: 0,
  range_max: 25,
  decimals: 1,
  groups: [
    { id: 'extent', label: 'Extent', diagram: 'recession' },
    { id: 'inflammation', label: 'Inflammation' },
  ],
  items: [
    recession('frontal_cm', 'Frontal recession', 'frontal', 2),
    recession('temporal_left_cm', 'Left temporal recession', 'left', 1),
    recession('temporal_right_cm', 'Right temporal recession', 'right', 1),
    choice('extent', 'eyebrows', 'Eyebrow loss', { 'No loss': '0', Partial: '0.5', Total: '1' }),
    inflammation('erythema_severity', 'Perifollicular erythema, severity', SEVERITY, '0.1', '0.2'),
    inflammation('erythema_extent', 'Erythema, extent along the hairline', EXTENT, '0.1', '0.2'),
    inflammation('hyperkeratosis_severity', 'Hyperkeratosis, severity', SEVERITY, '0.5', '1'),
    inflammation('hyperkeratosis_extent', 'Hyperkeratosis, extent', EXTENT, '0.5', '1'),
    inflammation('pruritus_severity', 'Pruritus, severity', SEVERITY, '0.1', '0.2'),
    inflammation('pruritus_frequency', 'Pruritus, frequency', FREQUENCY, '0.1', '0.2'),
    inflammation('pain_severity', 'Pain, severity', SEVERITY, '0.3', '0.6'),
    inflammation('pain_frequency', 'Pain, frequency', FREQUENCY, '0.3', '0.6'),
  ],
  pairs: [
    ['pruritus_severity', 'pruritus_frequency'],
    ['pain_severity', 'pain_frequency'],
  ],
  citation: 'Saceda-Corralo et al., J Am Acad Dermatol 2018;78:522-529, doi 10.1016/j.jaad.2017.09.034',
  verification: 'unverified',
  verification_note:
    "The points are unverified. Public summaries confirm eight features in two groups, and that the total is extent plus inflammation. The paper's table could not be obtained, so the bands, points and range are recalled, not read, and whether it has a grade 0 is an open question. Check them against the paper before approving.",
  needs_approval: true,
  patient_summary:
    'FFASS adds up how far the hairline has moved back, eyebrow loss and signs such as redness. A higher number means more of these.',
};
