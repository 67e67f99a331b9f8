export type SqlValue = string | number | null;

/** One SQLite connection, without locking and with SQLite's default pragmas. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  executeStatement: (statement: string, parameters?: SqlValue[]) => Promise<number>;
  selectRows: <Row>(query: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}
