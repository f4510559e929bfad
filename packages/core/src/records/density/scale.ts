import { countedDensity } from '../../imaging/counting';
import type { Ledger } from '../ledger/ledger';
import type { Rows } from '../ledger/rows';
import { opticsKey } from './calibration';

/** Call it once a close-up is updated. If its device or magnification changed, a count keeps its marks and loses its scale. */
export function dropChangedScale(ledger: Ledger, before: Rows['close_ups']): void {
  if (opticsKey(before) === opticsKey(ledger.get('close_ups', before.id))) return;
  for (const entry of ledger.where('density_entries', (one) => one.closeup_id === before.id)) {
    const count = entry.count && { ...entry.count, field_mm: null };
    if (count) ledger.update('density_entries', entry, { ...countedDensity(count), count });
  }
}
