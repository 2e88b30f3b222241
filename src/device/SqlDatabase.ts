export type SqlValue = string | number | null | Uint8Array;

/** An array binds `?` placeholders; an object binds `:name` placeholders. */
export type SqlParams = readonly SqlValue[] | Readonly<Record<string, SqlValue>>;

/** What a SQLite driver implements. Calls must not overlap a transaction of another caller. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, params?: SqlParams): Promise<{ changeCount: number }>;
  getAll<Row>(sql: string, params?: SqlParams): Promise<Row[]>;
}

export interface SqlExecutor extends SqlConnection {
  getFirst<Row>(sql: string, params?: SqlParams): Promise<Row | null>;
}

export interface SqlDatabase extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must use `transaction`:
   * a call on the database itself waits for the transaction and so deadlocks.
   */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
