import type { AngleCode } from '../../values/angles';
import type { Definition, Item } from './schema';
import { choice, type Scale } from './items';

const BAND_STARTS = [
  { from: 0 },
  { from: 0, exclusive: true },
  { from: 1 },
  { from: 3 },
  { from: 5 },
  { from: 7 },
];
const SEVERITY: Scale = {
  zero_is_absent: true,
  answers: [{ label: /* i18n */ 'None' }, { label: /* i18n */ 'Mild' }, { label: /* i18n */ 'Severe' }],
};
const EXTENT: Scale = {
  answers: [
    { label: /* i18n */ 'Under 25%' },
    { label: /* i18n */ '25 to 75%' },
    { label: /* i18n */ 'Over 75%' },
  ],
};
const FREQUENCY: Scale = {
  zero_is_absent: true,
  answers: [
    { label: 'None', everyday: /* i18n */ 'Never' },
    { label: 'Occasional', everyday: /* i18n */ 'Now and then' },
    { label: 'Daily', everyday: /* i18n */ 'Every day' },
  ],
};
const BROWS: Scale = {
  answers: [{ label: /* i18n */ 'No loss' }, { label: /* i18n */ 'Partial' }, { label: /* i18n */ 'Total' }],
};
const TENTHS = ['0', '0.1', '0.2'];
const HALVES = ['0', '0.5', '1'];
const PAIN = ['0', '0.3', '0.6'];

function recession(
  id: string,
  label: string,
  everyday: string,
  angle: AngleCode,
  pointsPerGrade: number,
): Item {
  const bands = BAND_STARTS.map((start, grade) => ({
    ...start,
    grade,
    points: String(grade * pointsPerGrade),
  }));
  const words = { label, everyday, hint: 'Width of the band of recession' };
  return {
    kind: 'measurement',
    group: 'extent',
    source: 'tape',
    id,
    ...words,
    angle,
    min: 0,
    max: 20,
    unit: 'cm',
    bands,
  };
}

const sign = (id: string, label: string, everyday: string, scale: Scale, points: string[]): Item =>
  choice({ group: 'inflammation', source: 'clinician', id, label, everyday }, scale, points);

const symptom = (
  id: string,
  label: string,
  [everyday, question]: [string, string],
  scale: Scale,
  points: string[],
): Item => choice({ group: 'inflammation', source: 'patient', id, label, everyday, question }, scale, points);

export const FFASS: Definition = {
  code: 'FFASS',
  name: 'FFASS',
  full_name: /* i18n */ 'Frontal Fibrosing Alopecia Severity Score',
  version: '1',
  has_total: true,
  range_min: 0,
  range_max: 25,
  decimals: 1,
  groups: [
    { id: 'extent', label: /* i18n */ 'Extent', diagram: 'recession' },
    { id: 'inflammation', label: /* i18n */ 'Inflammation' },
  ],
  items: [
    recession(
      'frontal_cm',
      'Frontal recession',
      /* i18n */ 'Hairline moved back, at the front',
      'frontal',
      2,
    ),
    recession(
      'temporal_left_cm',
      'Left temporal recession',
      /* i18n */ 'Hairline moved back, on your left',
      'left',
      1,
    ),
    recession(
      'temporal_right_cm',
      'Right temporal recession',
      /* i18n */ 'Hairline moved back, on your right',
      'right',
      1,
    ),
    choice(
      {
        group: 'extent',
        source: 'clinician',
        id: 'eyebrows',
        label: 'Eyebrow loss',
        everyday: /* i18n */ 'Eyebrow loss',
        photo_label: 'Eyebrows',
      },
      BROWS,
      HALVES,
    ),
    sign(
      'erythema_severity',
      'Perifollicular erythema, severity',
      /* i18n */ 'Redness around the hairs',
      SEVERITY,
      TENTHS,
    ),
    sign(
      'erythema_extent',
      'Erythema, extent along the hairline',
      /* i18n */ 'Part of the hairline with redness',
      EXTENT,
      TENTHS,
    ),
    sign(
      'hyperkeratosis_severity',
      'Hyperkeratosis, severity',
      /* i18n */ 'Flaking around the hairs',
      SEVERITY,
      HALVES,
    ),
    sign(
      'hyperkeratosis_extent',
      'Hyperkeratosis, extent',
      /* i18n */ 'Part of the hairline with flaking',
      EXTENT,
      HALVES,
    ),
    symptom(
      'pruritus_severity',
      'Pruritus, severity',
      [/* i18n */ 'Itch', /* i18n */ 'How much does your scalp itch?'],
      SEVERITY,
      TENTHS,
    ),
    symptom(
      'pruritus_frequency',
      'Pruritus, frequency',
      [/* i18n */ 'How often it itches', /* i18n */ 'How often does it itch?'],
      FREQUENCY,
      TENTHS,
    ),
    symptom(
      'pain_severity',
      'Pain, severity',
      [/* i18n */ 'Pain', /* i18n */ 'How much does your scalp hurt?'],
      SEVERITY,
      PAIN,
    ),
    symptom(
      'pain_frequency',
      'Pain, frequency',
      [/* i18n */ 'How often it hurts', /* i18n */ 'How often does it hurt?'],
      FREQUENCY,
      PAIN,
    ),
  ],
  pairs: [
    ['erythema_severity', 'erythema_extent'],
    ['hyperkeratosis_severity', 'hyperkeratosis_extent'],
    ['pruritus_severity', 'pruritus_frequency'],
    ['pain_severity', 'pain_frequency'],
  ],
  citation: 'Saceda-Corralo et al., J Am Acad Dermatol 2018;78:522-529, doi 10.1016/j.jaad.2017.09.034',
  verification: 'unverified',
  verification_note:
    "The points are unverified. Public summaries confirm eight features in two groups, and that the total is extent plus inflammation. The paper's table could not be obtained, so the bands, points and range are recalled, not read, and whether it has a grade 0 is an open question. Check them against the paper before approving.",
  needs_approval: true,
  patient_summary:
    /* i18n */ 'FFASS adds up how far the hairline has moved back, eyebrow loss and signs such as redness. A higher number means more of these.',
};
