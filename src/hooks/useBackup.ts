import { useState } from 'react';
import { i18n, problemText } from '@/lib/i18n';
import { emptyCart } from '@/src/rules/cart';
import { percentOf } from '@/src/rules/money';
import { Refusal } from '@/src/rules/refusal';
import { restoreCarts } from '@/src/store/cart';
import { toast } from '@/src/store/toast';
import type { BackupMark, BackupSummary } from '@/src/types/backup';
import type { ByteSource, OutgoingFile } from '@/src/types/platform';
import type { Progress } from '@/src/types/reports';
import { useRepository, useWrite } from './data';
import { useDevice } from './useDevice';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

/** Work on a file. `percent` is null while none is under way. */
function useFileWork(failure: 'backup.failed' | 'backup.unreadable') {
  const [percent, setPercent] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const progress: Progress = (done, total) => setPercent(percentOf(done, total) ?? 0);

  async function run(job: () => Promise<unknown>) {
    setError(null);
    await job().catch((cause: unknown) =>
      setError(cause instanceof Refusal ? problemText(cause) : i18n.t(failure)),
    );
    setPercent(null);
  }
  return { percent, error, progress, run };
}

export function useBackupExport() {
  const repository = useRepository();
  const device = useDevice();
  const name = `${useSettings().shopName} ${useToday()}.json`;
  const work = useFileWork('backup.failed');
  const marking = useWrite('markBackedUp');
  const [unconfirmed, setUnconfirmed] = useState<BackupMark | null>(null);

  /** Null if the owner backed out before anything was written. */
  async function writeTo(send: (file: OutgoingFile) => Promise<unknown>) {
    const written: BackupMark[] = [];
    await send({
      name,
      mimeType: 'application/json',
      async write(append) {
        work.progress(0, 1);
        written.push(await repository.exportBackup(append, work.progress));
      },
    });
    return written[0] ?? null;
  }

  async function markDone(mark: BackupMark | null) {
    setUnconfirmed(null);
    if (mark && (await marking.run(mark))) toast(i18n.t('backup.done'));
  }

  return {
    percent: work.percent,
    error: work.error ?? marking.error,
    /** A share sheet does not tell saved from cancelled, so the owner is asked. */
    asking: unconfirmed !== null,
    answer: (kept: boolean) => markDone(kept ? unconfirmed : null),
    share: () => work.run(async () => setUnconfirmed(await writeTo(device.shareFile))),
    saveToFolder: () => work.run(async () => markDone(await writeTo(device.saveToFolder))),
  };
}

/** Drops what belonged to the shop that was replaced. */
function useShopReplaced() {
  const repository = useRepository();
  const { newId } = useDevice();
  return async ({ shopName }: BackupSummary) => {
    restoreCarts({ open: emptyCart(newId()), parked: [] });
    await i18n.changeLanguage((await repository.getSettings())?.language);
    toast(i18n.t('backup.restored', { shop: shopName }));
  };
}

export function useRestore() {
  const repository = useRepository();
  const { pickFile } = useDevice();
  const work = useFileWork('backup.unreadable');
  const restoring = useWrite('restoreBackup');
  const replaced = useShopReplaced();
  const [offer, setOffer] = useState<{ source: ByteSource; summary: BackupSummary } | null>(null);

  const pick = () =>
    work.run(async () => {
      const source = await pickFile();
      if (!source) return;
      work.progress(0, 1);
      restoring.reset();
      setOffer({ source, summary: await repository.checkBackup(source, work.progress) });
    });

  const confirm = () =>
    work.run(async () => {
      const result = offer && (await restoring.run(offer.source, work.progress));
      if (!result) return;
      setOffer(null);
      await replaced(result.value);
    });

  return {
    summary: offer?.summary ?? null,
    percent: work.percent,
    pending: restoring.pending,
    fileError: work.error,
    restoreError: restoring.error,
    pick,
    confirm,
    cancel: () => setOffer(restoring.pending ? offer : null),
  };
}

export function useUndoRestore() {
  const { run, pending, error } = useWrite('undoRestore');
  const replaced = useShopReplaced();
  async function undo(): Promise<boolean> {
    const result = await run();
    if (result) await replaced(result.value);
    return result !== null;
  }
  return { undo, pending, error };
}
