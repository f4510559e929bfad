// Every kind of record in a chart, under the name of its table.
export { addendumKind as addenda } from './addendum';
export { alignmentKind as alignments } from './alignment';
export { baselineKind as baselines } from './baseline';
export { closeUpKind as close_ups } from './close-up';
export { conditionKind as conditions } from './condition';
export { densityKind as density_entries } from './density';
export { encounterKind as encounters } from './encounter';
export { globalPhotoKind as global_photos } from './global-photo';
export { outsideScoreKind as outside_scores } from './outside-score';
export { patientKind as patients } from './patient';
export { scoreKind as score_entries } from './score';
export { siteKind as sites } from './site';
export { treatmentKind as treatments } from './treatment';
export { trendLabelKind as trend_labels } from './trend-label';
