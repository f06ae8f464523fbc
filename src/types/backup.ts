/** The moment and the last change that a backup holds. */
export interface BackupMark {
  savedAt: string;
  revision: number;
}

/** What the owner is shown of a file or a copy before it replaces the shop. */
export interface BackupSummary {
  shopName: string;
  savedAt: string;
  products: number;
  parties: number;
  sales: number;
}

export interface BackupStatus {
  savedAt: string | null;
  /** When the oldest change that no backup holds was made. */
  unsavedSince: string | null;
  remind: boolean;
}
