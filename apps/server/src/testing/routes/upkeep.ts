import { photo } from './records';
import { at, on, type RouteEntry, type Scene } from './scene';

async function afterRestore({ server }: Scene) {
  const now = new Date().toISOString();
  await server.services.db
    .insertInto('restores')
    .values({ id: 'a restore', backup_at: now, restored_at: now, undone: [] })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { url: '/upkeep/restore' };
}

export const ROUTES: Record<string, RouteEntry> = {
  'GET /upkeep': [['admin'], at('/upkeep')],
  'GET /upkeep/restore': [['admin'], afterRestore],
  'POST /upkeep/photos/{id}/lost': [['admin'], on('/upkeep/photos/*/lost', photo)],
};
