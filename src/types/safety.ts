import type { BackupSummary } from './backup';
import type { DatabaseFolder } from './platform';
import type { Progress } from './reports';
import type { Job, Storage } from './storage';

export const COPY_REASONS = ['daily', 'restore', 'import', 'upgrade'] as const;
export type CopyReason = (typeof COPY_REASONS)[number];

export const COPY_STATES = ['unchecked', 'checked', 'damaged'] as const;

/** A database file that the app keeps beside the shop. */
export interface SafetyCopy {
  /** Rises with each copy, so that a wrong clock cannot put them out of order. */
  number: number;
  takenAt: string;
  reason: CopyReason;
  state: (typeof COPY_STATES)[number];
}

/** Why nothing can be saved. */
export interface Trouble {
  cause: unknown;
  /** A damaged shop can often still be read. */
  readable: boolean;
}

/** How long work is followed and cancelled. */
export interface Watch {
  progress?: Progress;
  signal?: AbortSignal;
}

/** A checked shop that waits beside the open one. */
export interface PreparedRestore {
  summary: BackupSummary;
  confirm(): Promise<void>;
  discard(): Promise<void>;
}

export interface OpenDatabase extends Storage {
  /** Moves the log into the database file. */
  checkpoint(): Promise<void>;
  /** Format 1 kept the shop that its last restore replaced inside the database, as the pieces of a backup. */
  embeddedBackup: { piece(position: number): Promise<string | null>; drop(): Promise<void> };
}

/** What can be done to the folder's databases, by name. A database's logs go wherever it goes. */
export interface Databases extends Omit<DatabaseFolder, 'connect'> {
  /** Brings a file of an earlier format up to date first. */
  open(name: string, upgrading?: { before?(): Promise<void>; progress?: Progress }): Promise<OpenDatabase>;
  /** Reads one unchanging state on a connection of its own. */
  view<Result>(name: string, job: Job<Result>, signal?: AbortSignal): Promise<Result>;
  /** Makes a new file in one quick write, which answers itself for its references. A failure leaves rubbish. */
  fill<Result>(name: string, job: Job<Result>): Promise<Result>;
  copy(from: string, to: string): Promise<void>;
  measure(name: string): Promise<{ bytes: number; currentFormat: boolean }>;
}
