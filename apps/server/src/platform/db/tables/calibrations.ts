import { integer, table, text, type Column } from './table';

const real: Column<number> = { kind: 'real', nullable: false };

/** The id follows from the practice and the optics, so calibrating again replaces the row. */
export const calibrationTables = {
  calibrations: table({
    id: text(),
    practice_id: text(),
    created_at: text(),
    created_by_name: text(),
    device_note: text(),
    magnification: integer(),
    width: integer(),
    height: integer(),
    pixels_per_mm: real,
  }),
};
