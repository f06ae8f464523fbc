import { create } from 'zustand';
import type { BackupMark } from '@/src/types/backup';

interface Export {
  /** Set from the tap until the share sheet or picker has closed. */
  control: AbortController | null;
  /** Null while nothing is being written. */
  percent: number | null;
  error: string | null;
  /** A shared backup that the owner has yet to say was kept. */
  unconfirmed: BackupMark | null;
}

export const NO_EXPORT: Export = { control: null, percent: null, error: null, unconfirmed: null };

/** The backup under way. It is kept outside the screens, so that the owner can go and sell meanwhile. */
export const useExport = create(() => NO_EXPORT);
