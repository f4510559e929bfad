export * from './angles';
export * from './dates';
export * from './fields';
export * from './hash';
export * from './limits';
export * from './lists';
export * from './permissions';
export * from './photoCheck';
export * from './refusal';
export * from './retry';
export * from './search';
export * from './typedNumber';
export * from './wording';

export * from './records/accounts';
export * from './records/chart';
export * from './records/http';
export * from './records/invitations';
export * from './records/practice';

export * from './instruments/breakdown';
export * from './instruments/change';
export * from './instruments/definition';
export * from './instruments/definitions';
export * from './instruments/describe';
export * from './instruments/engine';
export * from './instruments/revise';
export * from './instruments/trend';

export * from './views/baseline';
export * from './views/companion';
export * from './views/digest';
export * from './views/pins';
export * from './views/receipts';
export * from './views/roster';
export * from './views/sites';
export * from './views/visits';

export * from './writes/apply';
export * from './writes/catalogue';
export * from './writes/ledger';
export type { Ref, WriteContext, WriteRule } from './writes/rule';
export { addendumTextInput } from './writes/addenda';
export { closeUpDetailsInput } from './writes/closeUps';
export { densityInput } from './writes/density';
export { patientInput } from './writes/patients';
export { siteLabelInput } from './writes/sites';
export { trendLabelInput } from './writes/trends';
