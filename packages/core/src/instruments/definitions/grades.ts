import type { AngleCode } from '../../values/angles';
import type { Definition, Item } from './schema';
import { choice, type Scale } from './items';

const GRADE = {
  version: '1',
  has_total: false,
  decimals: 0,
  pairs: [],
  verification: 'unverified',
  needs_approval: true,
} satisfies Partial<Definition>;

type Named = Pick<Definition, 'code' | 'name' | 'full_name' | 'citation' | 'patient_summary'>;

/** One choice among described grades, stored as 1, 2, 3 and so on. */
function scaleOf(named: Named, angle: AngleCode, grades: [label: string, detail: string][]): Definition {
  const answers = grades.map(([label, detail]) => ({ label, detail }));
  const item = { id: 'grade', group: 'grade', label: 'Grade', everyday: /* i18n */ 'Grade', angle };
  return {
    ...GRADE,
    ...named,
    range_min: 1,
    range_max: grades.length,
    groups: [{ id: 'grade', label: named.full_name }],
    items: [choice({ ...item, source: 'clinician' }, { answers, first: 1 })],
    verification_note:
      'Not checked against the paper. The grades and the citation are recalled, and the descriptions are our own words. Check them against the paper before approving.',
  };
}

export const NORWOOD = scaleOf(
  {
    code: 'NORWOOD',
    name: 'Norwood',
    full_name: /* i18n */ 'Norwood-Hamilton scale',
    citation: 'Norwood, South Med J 1975;68:1359-1365',
    patient_summary:
      /* i18n */ 'This grade names the pattern of hair loss at the hairline and crown, from I (little or none) to VII (the most).',
  },
  'vertex',
  [
    ['I', 'Little or no recession of the hairline'],
    ['II', 'Shallow recession at the temples'],
    ['IIa', 'The whole front hairline has moved back a little'],
    ['III', 'Deep recession at the temples, bare or sparsely covered'],
    ['IIIa', 'The whole front hairline is back to about the middle of the head'],
    ['III vertex', 'Loss mainly at the crown, with the temples no deeper than III'],
    ['IV', 'Deeper recession and a sparse crown, with a band of hair between them'],
    ['IVa', 'The whole front hairline is back beyond the middle of the head'],
    ['V', 'The band between the front and the crown is narrow and sparse'],
    ['Va', 'Loss from the front reaches the crown, with no separate patch there'],
    ['VI', 'The front and the crown have joined'],
    ['VII', 'Only a narrow band is left at the sides and back'],
  ],
);

export const LUDWIG = scaleOf(
  {
    code: 'LUDWIG',
    name: 'Ludwig',
    full_name: /* i18n */ 'Ludwig scale',
    citation: 'Ludwig, Br J Dermatol 1977;97:247-254',
    patient_summary:
      /* i18n */ 'This grade names how thin the hair is on top of the head, from I (slightly) to III (the most).',
  },
  'vertex',
  [
    ['I', 'Noticeable thinning on top, behind a kept front hairline'],
    ['II', 'Marked thinning over the same area'],
    ['III', 'The same area is bare, or nearly so'],
  ],
);

export const SINCLAIR = scaleOf(
  {
    code: 'SINCLAIR',
    name: 'Sinclair',
    full_name: /* i18n */ 'Sinclair scale',
    citation: 'Sinclair et al., J Am Acad Dermatol 2004;51:189-199',
    patient_summary:
      /* i18n */ 'This grade names how wide the middle parting is, from 1 (not widened) to 5 (the widest).',
  },
  'midline_part',
  [
    ['1', 'The midline part is not widened'],
    ['2', 'The part is wider'],
    ['3', 'The part is wider, and the hair beside it is thinner'],
    ['4', 'Diffuse loss over the top of the scalp'],
    ['5', 'Little hair is left on top'],
  ],
);

const LOSS: Scale = {
  zero_is_absent: true,
  answers: [
    { label: 'None', everyday: /* i18n */ 'No loss' },
    { label: /* i18n */ 'Partial' },
    { label: /* i18n */ 'Total' },
  ],
};

const loss = (id: string, label: string, everyday: string, photo_label: string): Item =>
  choice({ group: 'loss', source: 'clinician', id, label, everyday, photo_label }, LOSS);

export const BROWLASH: Definition = {
  ...GRADE,
  code: 'BROWLASH',
  name: /* i18n */ 'Brows and lashes',
  full_name: /* i18n */ 'Eyebrow and eyelash loss',
  range_min: 0,
  range_max: 2,
  groups: [{ id: 'loss', label: 'Loss on each side' }],
  items: [
    loss('brow_left', 'Left eyebrow', /* i18n */ 'Your left eyebrow', 'Eyebrows'),
    loss('brow_right', 'Right eyebrow', /* i18n */ 'Your right eyebrow', 'Eyebrows'),
    loss('lash_left', 'Left eyelashes', /* i18n */ 'Your left eyelashes', 'Eyelashes'),
    loss('lash_right', 'Right eyelashes', /* i18n */ 'Your right eyelashes', 'Eyelashes'),
  ],
  citation: '',
  verification_note:
    'A plain record of our own. It is not a published scale, and is not checked against any paper.',
  patient_summary:
    /* i18n */ 'This records whether each eyebrow and each set of lashes has no loss, some or all.',
};
