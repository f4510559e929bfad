import type { Definition } from './schema';
import { choice } from './items';

const THIRDS = { Absent: '0', Mild: '1/3', Moderate: '2/3', Severe: '1' };

export const LPPAI: Definition = {
  code: 'LPPAI',
  name: 'LPPAI',
  full_name: 'Lichen Planopilaris Activity Index',
  version: '1',
  has_total: true,
  range_min: 0,
  range_max: 10,
  decimals: 2,
  groups: [
    { id: 'symptoms', label: 'Symptoms' },
    { id: 'signs', label: 'Signs' },
    { id: 'pull', label: 'Pull test' },
    { id: 'spread', label: 'Spreading' },
  ],
  items: [
    choice('symptoms', 'pruritus', 'Pruritus', THIRDS),
    choice('symptoms', 'pain', 'Pain', THIRDS),
    choice('symptoms', 'burning', 'Burning', THIRDS),
    choice('signs', 'scalp_erythema', 'Scalp erythema', THIRDS),
    choice('signs', 'perifollicular_erythema', 'Perifollicular erythema', THIRDS),
    choice('signs', 'perifollicular_scale', 'Perifollicular scale', THIRDS),
    choice('pull', 'pull_test', 'Anagen pull test', { 'No anagen hairs': '0', 'Anagen hairs': '2.5' }),
    choice('spread', 'spreading', 'Spreading', { None: '0', Indeterminate: '0.75', Spreading: '1.5' }),
  ],
  pairs: [],
  citation: 'Chiang et al., J Am Acad Dermatol 2010;62:387-392, doi 10.1016/j.jaad.2009.08.054',
  verification: 'cross_checked',
  verification_note: 'Checked against two unrelated public calculators, not against the printed paper.',
  needs_approval: true,
  patient_summary:
    'LPPAI adds up symptoms and signs on the scalp, such as itch and redness. A higher number means more of these.',
};
