import type { Definition, Item } from './schema';
import { choice, type Scale } from './items';

const INTENSITY: Scale = {
  zero_is_absent: true,
  answers: [
    { label: 'Absent', everyday: /* i18n */ 'None' },
    { label: /* i18n */ 'Mild' },
    { label: /* i18n */ 'Moderate' },
    { label: /* i18n */ 'Severe' },
  ],
};
const PULL: Scale = {
  answers: [
    { label: 'No anagen hairs', everyday: /* i18n */ 'No growing hairs came out' },
    { label: 'Anagen hairs', everyday: /* i18n */ 'Growing hairs came out' },
  ],
};
const SPREAD: Scale = {
  answers: [
    { label: /* i18n */ 'None' },
    { label: 'Indeterminate', everyday: /* i18n */ 'Unclear' },
    { label: /* i18n */ 'Spreading' },
  ],
};
const THIRDS = ['0', '1/3', '2/3', '1'];

const symptom = (id: string, label: string, everyday: string, question: string): Item =>
  choice({ group: 'symptoms', source: 'patient', id, label, everyday, question }, INTENSITY, THIRDS);
const sign = (id: string, label: string, everyday: string): Item =>
  choice({ group: 'signs', source: 'clinician', id, label, everyday }, INTENSITY, THIRDS);

export const LPPAI: Definition = {
  code: 'LPPAI',
  name: 'LPPAI',
  full_name: /* i18n */ 'Lichen Planopilaris Activity Index',
  version: '1',
  has_total: true,
  range_min: 0,
  range_max: 10,
  decimals: 2,
  groups: [
    { id: 'symptoms', label: /* i18n */ 'Symptoms' },
    { id: 'signs', label: /* i18n */ 'Signs' },
    { id: 'pull', label: /* i18n */ 'Pull test' },
    { id: 'spread', label: /* i18n */ 'Spreading' },
  ],
  items: [
    symptom('pruritus', 'Pruritus', /* i18n */ 'Itch', /* i18n */ 'How much does your scalp itch?'),
    symptom('pain', 'Pain', /* i18n */ 'Pain', /* i18n */ 'How much does your scalp hurt?'),
    symptom('burning', 'Burning', /* i18n */ 'Burning', /* i18n */ 'How much does your scalp burn?'),
    sign('scalp_erythema', 'Scalp erythema', /* i18n */ 'Redness of the scalp'),
    sign('perifollicular_erythema', 'Perifollicular erythema', /* i18n */ 'Redness around the hairs'),
    sign('perifollicular_scale', 'Perifollicular scale', /* i18n */ 'Flaking around the hairs'),
    choice(
      {
        group: 'pull',
        source: 'clinician',
        id: 'pull_test',
        label: 'Anagen pull test',
        everyday: /* i18n */ 'A gentle pull on the hair',
      },
      PULL,
      ['0', '2.5'],
    ),
    choice(
      {
        group: 'spread',
        source: 'clinician',
        id: 'spreading',
        label: 'Spreading',
        everyday: /* i18n */ 'Spread to new areas',
      },
      SPREAD,
      ['0', '0.75', '1.5'],
    ),
  ],
  pairs: [],
  citation: 'Chiang et al., J Am Acad Dermatol 2010;62:387-392, doi 10.1016/j.jaad.2009.08.054',
  verification: 'cross_checked',
  verification_note: 'Checked against two unrelated public calculators, not against the printed paper.',
  needs_approval: true,
  patient_summary:
    /* i18n */ 'LPPAI adds up symptoms and signs on the scalp, such as itch and redness. A higher number means more of these.',
};
