export type SqlValue = string | number | null;

export type SqlResult = {
  rows: Record<string, SqlValue>[];
  /** Number of rows that an INSERT, UPDATE or DELETE changed; unspecified for other statements. */
  changeCount: number;
};

/** A plain connection: the caller sets pragmas and serializes transactions. */
export interface SqliteConnection {
  /** Runs one statement with positional `?` parameters. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface SqliteService {
  /** Opens or creates the database. `fileName` has no directory part. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
}
