export const RESHAPED = {
  baselines: ['instrument_version', 'outside_date', 'outside_result', 'outside_source'],
};
