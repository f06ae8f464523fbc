export type SqlValue = string | number | null;

/** One SQLite connection. Calls never overlap: the storage's queue makes them one at a time. */
export interface SqlDriver {
  /** Runs a script of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** A file that can be read in pieces, any number of times. */
export interface ByteSource {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Writes a file's text piece by piece, so that no one holds all of it. */
export type TextWriter = (append: (text: string) => Promise<void>) => Promise<void>;

export interface OutgoingFile {
  /** With its extension. It may hold the owner's text; the platform makes it safe as a file name. */
  name: string;
  mimeType: string;
  write: TextWriter;
}

/** Small secrets, kept outside the database. */
export interface Vault {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Short texts that are no secret, kept apart from both the database and the vault, since either can fail. */
export interface Memos {
  get(name: string): string | null;
  set(name: string, text: string): void;
  remove(name: string): void;
}
