import { formatAnswer } from '../../instruments/breakdown';
import { evidenceLeftBy } from './evidence';
import { recordKind, STAYS } from '../ledger/kind';
import { scoreEntrySchema, sharedScoreSchema } from './schema';
import { scoreWrites } from './writes';

export const scoreKind = recordKind('score_entries', {
  entity: 'score_entry',
  schema: scoreEntrySchema,
  references: { encounter_id: 'encounters', addendum_id: 'addenda' },
  writes: scoreWrites,
  describe: ({ instrument_code, inputs, result }, { definitions }) => {
    const items = definitions.filter(({ code }) => code === instrument_code).flatMap((one) => one.items);
    const answers = Object.entries(inputs).map(([id, value]) => {
      const item = items.find((each) => each.id === id);
      return item ? `${item.label} ${formatAnswer(item, value)}` : `${id} ${value}`;
    });
    return {
      title: `${instrument_code} score`,
      content: `${result === null ? 'No total' : `Total ${result}`}: ${answers.join(', ')}`,
    };
  },
  place: (entry) => entry.instrument_code,
  signed: ({ superseded, instrument_version, inputs, rated, evidence_ids, evidence_by_item, tracings }) =>
    superseded ? undefined : [instrument_version, inputs, rated, evidence_ids, evidence_by_item, tracings],
  refiling: { ...STAYS, leftBy: evidenceLeftBy },
  strikable: true,
  shared: sharedScoreSchema,
});
