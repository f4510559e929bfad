import { isolated } from '../../values/text';
import type { Write } from '../../records/catalogue';
import type { Definition } from '../../instruments/definitions/schema';
import type { CloseUp } from '../../records/close-up/schema';
import type { GlobalPhoto } from '../../records/global-photo/schema';
import { KINDS, CHART_TABLES } from '../../records/kinds';
import type { Chart, ChartTable, Rows } from '../../records/ledger/rows';
import type { PhotoRecord } from '../../records/photo/schema';
import { siteFinder } from '../../records/site/sites';
import { formatInstant } from '../../values/dates';
import { sortedBy } from '../../values/lists';
import { slotName, slotOrder } from '../../values/slots';
import { labelOf } from '../map/map';

/** One row of an encounter, in words. */
export interface Content {
  table: ChartTable;
  id: string;
  title: string;
  detail: string | undefined;
  /** A later one of its place has replaced it. */
  earlier: boolean;
  strikable: boolean;
  photo?: GlobalPhoto | CloseUp;
}

/** "Taken 6 Jan 2027, 14:05", or "Added …" if its file has no time. */
export function takenLine({ captured_at, undated }: Pick<PhotoRecord, 'captured_at' | 'undated'>): string {
  return `${undated ? 'Added' : 'Taken'} ${formatInstant(captured_at)}`;
}

function entriesIn<T extends ChartTable>(
  chart: Chart,
  table: T,
  encounterId: string,
  definitions: readonly Definition[],
): Content[] {
  const { describe, strikable, place } = KINDS[table];
  const siteLabel = (id: string): string | undefined => siteFinder(chart.sites)(id)?.label;
  const rows = place ? (chart[table] as Rows[T][]) : [];
  return rows.flatMap((row) => {
    if (
      !('superseded' in row) ||
      !('encounter_id' in row) ||
      row.encounter_id !== encounterId ||
      'sha256' in row
    )
      return [];
    const { title, content } = describe(row, { definitions, siteLabel });
    const closeUp = 'closeup_id' in row && chart.close_ups.find(({ id }) => id === row.closeup_id);
    const corrected = 'addendum_id' in row && row.addendum_id ? ' (corrected)' : '';
    const named = closeUp ? `${title} of ${isolated(labelOf(chart, closeUp))}` : title + corrected;
    return { table, id: row.id, title: named, detail: content, earlier: Boolean(row.superseded), strikable };
  });
}

/**
 * Every entry, photo and close-up that an encounter stores, current or not. The entries come from the registry, so
 * that no kind of record can be out of sight.
 */
export function contentsOf(chart: Chart, encounterId: string, definitions: readonly Definition[]): Content[] {
  const inside = <Row extends GlobalPhoto | CloseUp>(rows: Row[], order: (row: Row) => string): Row[] =>
    sortedBy(
      sortedBy(
        rows.filter((row) => row.encounter_id === encounterId),
        ({ seq }) => -seq,
      ),
      order,
    );
  const image = (table: ChartTable, photo: GlobalPhoto | CloseUp, title: string): Content => ({
    table,
    id: photo.id,
    title,
    detail: takenLine(photo),
    earlier: photo.superseded,
    strikable: true,
    photo,
  });
  return [
    ...CHART_TABLES.flatMap((table) => entriesIn(chart, table, encounterId, definitions)),
    ...inside(chart.global_photos, slotOrder).map((row) =>
      image('global_photos', row, `${isolated(slotName(row))} photo`),
    ),
    ...inside(chart.close_ups, (row) => labelOf(chart, row)).map((row) =>
      image('close_ups', row, `Close-up of ${isolated(labelOf(chart, row))}`),
    ),
  ];
}

/** What an encounter keeps and its visit leaves out: whatever was replaced, and images whose file was refused. */
export function keptIn(chart: Chart, encounterId: string, definitions: readonly Definition[]): Content[] {
  return contentsOf(chart, encounterId, definitions).filter(
    ({ earlier, photo }) => earlier || photo?.upload_state === 'failed',
  );
}

/** The write that deletes a row, if its kind has one. */
export function deletionOf(table: ChartTable, id: string): Write | undefined {
  const [kind] = Object.entries(KINDS[table].writes).find(([, { method }]) => method === 'DELETE') ?? [];
  return kind ? ({ kind, id, body: {} } as Write) : undefined;
}

export type Strikable = Pick<Content, 'id' | 'title'> & Partial<Pick<Content, 'detail' | 'photo'>>;

/** What an addendum can mark "entered in error". A replaced score counts nowhere, but an earlier shot can be evidence. */
export function strikableIn(
  chart: Chart,
  encounterId: string,
  definitions: readonly Definition[],
): Strikable[] {
  const parts = contentsOf(chart, encounterId, definitions).filter(
    ({ strikable, earlier, photo }) => strikable && (photo || !earlier),
  );
  return [
    ...parts.map((part) => ({ ...part, title: part.earlier ? `${part.title}, earlier shot` : part.title })),
    { id: encounterId, title: 'The whole encounter' },
  ];
}
