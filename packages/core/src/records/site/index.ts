export * from './kind';
export * from './schema';
export * from './sites';
export { siteLabelInput } from './writes';
export { suggestSiteLabel, whyLabelIsTaken } from './labels';
export { siteIdAfterMove } from './move';
