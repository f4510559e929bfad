import type { AngleCode } from '../../values/angles';
import type { Definition, Item } from './schema';

function distance(id: string, label: string, everyday: string, angle: AngleCode): Item {
  return {
    kind: 'measurement',
    group: 'distances',
    source: 'tape',
    id,
    label,
    everyday,
    angle,
    min: 0,
    max: 30,
    unit: 'cm',
    bands: [],
  };
}

export const HAIRLINE: Definition = {
  code: 'HAIRLINE',
  name: /* i18n */ 'Hairline',
  full_name: /* i18n */ 'Hairline distances',
  version: '1',
  has_total: false,
  range_min: 0,
  range_max: 30,
  decimals: 1,
  groups: [{ id: 'distances', label: 'Distances', diagram: 'distances' }],
  items: [
    distance(
      'glabella_cm',
      'Glabella to frontal hairline',
      /* i18n */ 'From between the brows to the hairline',
      'frontal',
    ),
    distance(
      'temple_left_cm',
      'Left outer eye corner to temple',
      /* i18n */ 'From your left eye to the temple',
      'left',
    ),
    distance(
      'temple_right_cm',
      'Right outer eye corner to temple',
      /* i18n */ 'From your right eye to the temple',
      'right',
    ),
  ],
  pairs: [],
  citation: '',
  verification: 'fixed',
  verification_note: 'Plain measurements with a tape. There are no points and no total.',
  needs_approval: false,
  patient_summary:
    /* i18n */ 'These are distances from the brow and the corners of the eyes to the hairline. A larger number means the hairline is further back.',
};
