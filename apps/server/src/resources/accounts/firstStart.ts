import type { Services } from '../../platform/store/services';

export async function needsSetup({ db }: Services): Promise<boolean> {
  return !(await db.selectFrom('practices').select('id').limit(1).executeTakeFirst());
}
