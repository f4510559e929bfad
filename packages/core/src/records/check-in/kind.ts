import { recordKind, STAYS } from '../ledger/kind';
import { checkInSchema, sharedCheckInSchema } from './schema';

/** It is made with its home set, and never changes. */
export const checkInKind = recordKind('check_ins', {
  entity: 'check_in',
  schema: checkInSchema,
  references: { encounter_id: 'encounters' },
  writes: {},
  describe: ({ photo_note }) => ({ title: 'Check-in', content: photo_note }),
  place: null,
  signed: ({ answers, photo_note }) => [answers, photo_note],
  refiling: STAYS,
  strikable: false,
  shared: sharedCheckInSchema,
});
