import { recordKind, STAYS } from '../ledger/kind';
import { retakeRequestSchema, sharedRetakeSchema } from './schema';
import { retakeRequestWrites } from './writes';

export const retakeRequestKind = recordKind('retake_requests', {
  entity: 'retake_request',
  schema: retakeRequestSchema,
  references: {},
  writes: retakeRequestWrites,
  describe: ({ reason }) => ({ title: 'Retake request', content: reason }),
  place: null,
  signed: null,
  refiling: STAYS,
  strikable: false,
  shared: sharedRetakeSchema.extend({ views: retakeRequestSchema.shape.views }),
});
