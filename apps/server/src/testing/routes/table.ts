import type { RouteEntry } from './scene';

const areas = import.meta.glob(['./*.ts', '!./table.ts'], { eager: true });

/** Who may call each route, written out apart from the code that decides it. Every route needs an entry. */
export const ROUTE_TABLE: Record<string, RouteEntry> = Object.assign(
  {},
  ...Object.values(areas).map((area) => area.ROUTES),
);
