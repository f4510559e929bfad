import type { Db, Tables } from './schema';

type FactName = Tables['server_facts']['id'];

export async function readFact(db: Db, id: FactName): Promise<string | undefined> {
  return (await db.selectFrom('server_facts').select('fact').where('id', '=', id).executeTakeFirst())?.fact;
}

export async function writeFact(db: Db, id: FactName, fact: string): Promise<void> {
  await db
    .insertInto('server_facts')
    .values({ id, fact })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ fact }))
    .execute();
}
