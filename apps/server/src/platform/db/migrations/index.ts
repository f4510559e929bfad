import * as initial from './001-initial';
import * as auditByPatient from './002-audit-by-patient';
import * as upkeep from './003-upkeep';
import * as mending from './010-mending';
import * as scores from './020-scores';
import * as imaging from './030-imaging';
import * as calibrations from './031-calibrations';
import * as reminders from './040-reminders';
import * as homeSets from './041-home-sets';
import * as accounts from './050-accounts';
import * as searchKeys from './051-search-keys';
import * as chartChanges from './060-chart-changes';

/** In the order that they run. A released one never changes. */
export const MIGRATIONS = {
  '001-initial': initial,
  '002-audit-by-patient': auditByPatient,
  '003-upkeep': upkeep,
  '010-mending': mending,
  '020-scores': scores,
  '030-imaging': imaging,
  '031-calibrations': calibrations,
  '040-reminders': reminders,
  '041-home-sets': homeSets,
  '050-accounts': accounts,
  '051-search-keys': searchKeys,
  '060-chart-changes': chartChanges,
};
