import { i18n, problemText } from '@/lib/i18n';
import { percentOf } from '@/src/rules/money';
import { Refusal, isRefusal } from '@/src/rules/refusal';
import { NO_EXPORT, useExport } from '@/src/store/backup';
import { toast } from '@/src/store/toast';
import type { BackupMark } from '@/src/types/backup';
import type { Append, OutgoingFile } from '@/src/types/platform';
import type { Day } from '@/src/types/records';
import { useWrite } from './data';
import { logError } from './errorLog';
import { useDevice } from './useDevice';
import { useKeeper } from './useKeeper';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

type Send = (file: OutgoingFile) => Promise<unknown>;

/** Words for work on a file that did not end. What was cancelled needs none. */
export function fileFailure(cause: unknown, otherwise: 'failed' | 'unreadable'): string | null {
  if (isRefusal(cause, 'cancelled')) return null;
  if (cause instanceof Refusal) return problemText(cause);
  logError('backup', cause);
  return i18n.t(`backup.${otherwise}`);
}

/** Null if the owner backed out before anything was written. */
export async function sendBackup(
  send: Send,
  shopName: string,
  day: Day,
  write: (append: Append) => Promise<BackupMark>,
): Promise<BackupMark | null> {
  let mark: BackupMark | null = null;
  await send({
    name: `${shopName} ${day}.json`,
    mimeType: 'application/json',
    write: async (append) => void (mark = await write(append)),
  });
  return mark;
}

const useMarking = () => useWrite('markBackedUp', { saved: () => i18n.t('backup.done') });

export function useBackupExport() {
  const keeper = useKeeper();
  const device = useDevice();
  const { shopName } = useSettings();
  const today = useToday();
  const marking = useMarking();
  const { control, percent, error } = useExport();

  async function write(append: Append, signal: AbortSignal) {
    useExport.setState({ percent: 0 });
    const mark = await keeper.backUp(append, {
      signal,
      progress: (done, total) => useExport.setState({ percent: percentOf(done, total) ?? 0 }),
    });
    useExport.setState({ percent: null });
    return mark;
  }

  async function exportTo(send: Send) {
    if (useExport.getState().control) return null;
    const own = new AbortController();
    useExport.setState({ ...NO_EXPORT, control: own });
    return sendBackup(send, shopName, today, (append) => write(append, own.signal))
      .catch((cause: unknown) => {
        const words = fileFailure(cause, 'failed');
        useExport.setState({ error: words });
        // The owner may have gone back to the till.
        if (words) toast(i18n.t('backup.notDone'));
        return null;
      })
      .finally(() => useExport.setState({ control: null, percent: null }));
  }

  return {
    busy: control !== null,
    percent,
    error: error ?? marking.error,
    cancel: () => control?.abort(new Refusal('cancelled')),
    async share() {
      const unconfirmed = await exportTo(device.shareFile);
      if (unconfirmed) useExport.setState({ unconfirmed });
    },
    async saveToFolder() {
      const mark = await exportTo(device.saveToFolder);
      if (mark) await marking.run(mark);
    },
  };
}

/** A share sheet does not tell saved from cancelled, so the owner is asked. */
export function useKeptQuestion() {
  const unconfirmed = useExport((state) => state.unconfirmed);
  const marking = useMarking();
  const dismiss = () => useExport.setState({ unconfirmed: null });
  return {
    asking: unconfirmed !== null,
    error: marking.error,
    dismiss,
    async confirm() {
      if (unconfirmed && (await marking.run(unconfirmed))) dismiss();
    },
  };
}
