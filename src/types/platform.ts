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

export type Append = (text: string) => Promise<void>;

/** Writes a file's text piece by piece, so that no one holds all of it. */
export type TextWriter = (append: Append) => Promise<void>;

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

/** The folder of database files, which cloud backups leave out. */
export interface DatabaseFolder {
  /** Every file in it, SQLite's logs included. */
  list(): Promise<string[]>;
  /** A connection of its own. A missing file is created. */
  connect(name: string): Promise<SqlDriver>;
  /** Makes an empty file, and gives the path by which SQLite knows it. */
  create(name: string): Promise<string>;
  /** Happens whole or not at all. The new name must be free. */
  rename(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** How many files it can hold, logs included. */
  mostFiles: number;
  /** Whether one connection may read a file while another writes to it. */
  sideBySide: boolean;
}

/** The folder of the owner's choice that gets a backup every day. */
export interface DailyFolder {
  /** Null until one is chosen. `day` is that of its last backup. */
  status(): Promise<{ name: string; day: string | null; failed: boolean } | null>;
  /** False if the owner backed out. */
  choose(): Promise<boolean>;
  forget(): Promise<void>;
  saverFor(day: string): (file: OutgoingFile) => Promise<void>;
}
