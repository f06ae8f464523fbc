import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '@/apis/platform/crypto';
import { pickFile } from '@/apis/platform/files';
import { previewParties, previewProducts, type Choices } from '@/src/rules/csv/preview';
import { csvBytes, readSheet, type Sheet } from '@/src/rules/csv/sheet';
import type { Repository } from '@/src/service/repository';
import type { ImportRows } from '@/src/service/transfer';
import type { Routes } from '@/src/types/routes';
import { useRepository, useWrite } from './data';
import { keys } from './data/keys';
import { useSettings } from './useSettings';

type Target = Routes['Import'];

interface PickedFile {
  name: string;
  bytes: Uint8Array;
  letters?: string;
  /** Null until the letters are known. */
  sheet: Sheet | null;
}

async function review(repository: Repository, target: Target, sheet: Sheet, choices: Choices) {
  const preview =
    target.kind === 'products'
      ? { kind: target.kind, ...previewProducts(sheet, choices) }
      : { kind: target.kind, ...previewParties(sheet, target.type, choices) };
  if (preview.ask !== null) return preview;
  const plan = await repository.planImport(preview);
  const problems = [...preview.problems, ...plan.problems].sort((a, b) => a.line - b.line);
  return { ...preview, ...plan, problems };
}

export type Reviewed = Extract<Awaited<ReturnType<typeof review>>, { ask: null }>;

/** A file on its way in: picked, read, previewed under the owner's choices, then saved. */
export function useCsvImport(target: Target) {
  const repository = useRepository();
  const { currency } = useSettings();
  const write = useWrite('runImport');
  const [file, setFile] = useState<(PickedFile & { key: string }) | null>(null);
  const [choices, setChoices] = useState<Choices>({});
  const [failure, setFailure] = useState<unknown>(null);
  const [progress, setProgress] = useState(0);

  const sheet = file?.sheet;
  const preview = useQuery({
    queryKey: keys.importPreview(file?.key, choices, currency),
    queryFn: async () => (sheet ? review(repository, target, sheet, { ...choices, currency }) : null),
    enabled: Boolean(sheet) && !write.pending,
    structuralSharing: false,
    gcTime: 0,
  });

  async function open(source: () => Promise<Omit<PickedFile, 'sheet'> | null>) {
    const picked = await source();
    if (!picked) return;
    setFile({ ...picked, key: newId(), sheet: readSheet(picked.bytes, target.kind, picked.letters) });
    setChoices({});
    setFailure(null);
    write.reset();
  }

  async function picked() {
    const source = await pickFile();
    if (source) setFile(null);
    return source && { name: source.name, bytes: await csvBytes(source) };
  }

  async function save(rows: ImportRows) {
    setProgress(0);
    const saved = await write.run(rows, (done, total) => setProgress(done / total));
    if (saved) setFile(null);
    return saved?.value;
  }

  return {
    file,
    choices,
    preview: preview.data,
    reading: preview.isLoading,
    failure: failure ?? preview.error,
    pick: () => open(picked).catch(setFailure),
    chooseLetters: (letters: string) => open(async () => file && { ...file, letters }).catch(setFailure),
    choose: (changes: Choices) => setChoices({ ...choices, ...changes }),
    save,
    saving: write.pending,
    saveError: write.error,
    progress,
  };
}
