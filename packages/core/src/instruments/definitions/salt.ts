import type { AngleCode } from '../../values/angles';
import type { Definition, Item } from './schema';

const PRESETS = [0, 5, 10, 20, 30, 40, 50, 60, 70, 80, 90, 95, 100];
const SIDE = { 'Upper front': 5, 'Upper rear': 4, 'Lower front': 4, 'Lower rear': 5 };
const TOP = { 'Front left': 10, 'Front right': 10, 'Rear left': 10, 'Rear right': 10 };
const BACK = { 'Upper left': 6, 'Upper right': 6, 'Lower left': 6, 'Lower right': 6 };

function view(
  angle: AngleCode,
  label: string,
  everyday: string,
  hint: string,
  weight: string,
  shares: Record<string, number>,
): Item {
  const quadrants = Object.entries(shares).map(([name, share]) => ({ label: name, share }));
  return {
    kind: 'number',
    id: angle,
    group: 'views',
    source: 'clinician',
    label,
    everyday,
    hint,
    angle,
    min: 0,
    max: 100,
    unit: '%',
    weight,
    presets: PRESETS,
    quadrants,
  };
}

export const SALT: Definition = {
  code: 'SALT',
  name: 'SALT',
  full_name: /* i18n */ 'Severity of Alopecia Tool',
  version: '1',
  has_total: true,
  range_min: 0,
  range_max: 100,
  decimals: 1,
  groups: [{ id: 'views', label: 'Hair loss by view' }],
  items: [
    view('vertex', 'Vertex', /* i18n */ 'Top of the head', 'Hair loss, whole top of head', '0.40', TOP),
    view('right', 'Right', /* i18n */ 'Your right side', "Hair loss, patient's right side", '0.18', SIDE),
    view('left', 'Left', /* i18n */ 'Your left side', "Hair loss, patient's left side", '0.18', SIDE),
    view('posterior', 'Posterior', /* i18n */ 'Back of the head', 'Hair loss, back of head', '0.24', BACK),
  ],
  pairs: [],
  citation: 'Olsen et al., J Am Acad Dermatol 2004;51:440-447, doi 10.1016/j.jaad.2003.09.032',
  verification: 'fixed',
  verification_note:
    'The four weights are fixed, and several public calculators agree with them. The quadrants are only an aid to estimating, taken from one redrawn copy of the published diagram.',
  needs_approval: false,
  patient_summary:
    /* i18n */ 'SALT estimates how much of the scalp is without hair, from 0 (none) to 100 (all).',
};
