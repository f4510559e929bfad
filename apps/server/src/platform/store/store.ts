import type { Actor } from '@dermomap/core';
import type {
  DeleteQueryBuilder,
  DeleteResult,
  InsertQueryBuilder,
  InsertResult,
  SelectQueryBuilder,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type { Db, TableName, Tables } from '../db/schema';
import type { Services } from './services';
import { recordEvents, type NewAuditEvent } from './audit';

/** The tables whose rows belong to a practice. */
export type ScopedTable = { [T in TableName]: 'practice_id' extends keyof Tables[T] ? T : never }[TableName];

/** Kysely cannot type a query on a table that is not known yet, so each is built as if on this one. */
type AnyScoped = 'rosters';

/**
 * The database as one account may use it in one practice. Every query that starts here is limited to that practice,
 * and every audit event names that account.
 */
export class Store {
  readonly #services: Services;
  readonly #db: Db;

  constructor(
    services: Services,
    readonly actor: Actor,
    db = services.db,
  ) {
    this.#services = services;
    this.#db = db;
  }

  /** For the server's own work in a practice. It has no role, and its audit events name nobody. */
  static forServer(services: Services, practice_id: string): Store {
    const nobody = { user_id: '', name: '', roles: [], clinical_lead: false, companion_of: [] };
    return new Store(services, { ...nobody, practice_id });
  }

  get services(): Omit<Services, 'db'> {
    return this.#services;
  }

  now(): string {
    return this.#services.clock().toISOString();
  }

  select<T extends ScopedTable>(table: T): SelectQueryBuilder<Tables, T, object> {
    const scoped = table as AnyScoped;
    return this.#db.selectFrom(scoped).where(`${scoped}.practice_id`, '=', this.actor.practice_id) as never;
  }

  insert<T extends ScopedTable>(
    table: T,
    rows: Omit<Tables[T], 'practice_id'> | Omit<Tables[T], 'practice_id'>[],
  ): InsertQueryBuilder<Tables, T, InsertResult> {
    const values = (Array.isArray(rows) ? rows : [rows]).map((row) => ({
      ...row,
      practice_id: this.actor.practice_id,
    }));
    return this.#db.insertInto(table).values(values as never);
  }

  update<T extends ScopedTable>(table: T): UpdateQueryBuilder<Tables, T, T, UpdateResult> {
    return this.#db
      .updateTable(table as AnyScoped)
      .where('practice_id', '=', this.actor.practice_id) as never;
  }

  delete<T extends ScopedTable>(table: T): DeleteQueryBuilder<Tables, T, DeleteResult> {
    return this.#db.deleteFrom(table as AnyScoped).where('practice_id', '=', this.actor.practice_id) as never;
  }

  practice(): Promise<Tables['practices']> {
    return this.#db
      .selectFrom('practices')
      .selectAll()
      .where('id', '=', this.actor.practice_id)
      .executeTakeFirstOrThrow();
  }

  /** Call it inside the transaction that makes the change, so that both commit or neither does. */
  audit(...events: NewAuditEvent[]): Promise<void> {
    const { practice_id, user_id } = this.actor;
    return recordEvents(this.#db, { practice_id, actor_id: user_id || null, at: this.now() }, events);
  }

  /**
   * Runs `work` in a transaction, or in the one that this store is already in. SQLite has one connection: inside,
   * use only the store that `work` is given, and await no image, file or mail work. The second argument is the same
   * transaction unscoped, for the tables that belong to no practice.
   */
  transaction<Result>(work: (store: Store, unscoped: Db) => Promise<Result>): Promise<Result> {
    return this.#within('read committed', work);
  }

  /** Runs reads that must all see one moment. */
  snapshot<Result>(work: (store: Store) => Promise<Result>): Promise<Result> {
    return this.#within('repeatable read', work);
  }

  #within<Result>(
    isolation: 'read committed' | 'repeatable read',
    work: (store: Store, unscoped: Db) => Promise<Result>,
  ): Promise<Result> {
    if (this.#db.isTransaction) return work(this, this.#db);
    return this.#db
      .transaction()
      .setIsolationLevel(isolation)
      .execute((db) => work(new Store(this.#services, this.actor, db), db));
  }
}
