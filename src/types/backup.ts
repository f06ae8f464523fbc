/** The moment and the last record that a backup holds. */
export interface BackupMark {
  savedAt: string;
  seq: number;
}

/** What the owner is shown of a file before it replaces the shop. */
export interface BackupSummary {
  shopName: string;
  savedAt: string;
  products: number;
  parties: number;
  sales: number;
  records: number;
}

export interface BackupStatus {
  savedAt: string | null;
  /** When the oldest record that no backup holds was entered. */
  unsavedSince: string | null;
  remind: boolean;
  canUndo: boolean;
}
