import { useState } from 'react';
import { pickFile } from '@/apis/platform/files';
import { i18n } from '@/lib/i18n';
import { bytesToImport, evidentGrid, readGrids } from '@/src/rules/csv/file';
import type { Grid } from '@/src/rules/csv/grid';
import type { ImportPlan } from '@/src/rules/csv/plan';
import { readRows, type Choices, type Doubt, type ImportRows } from '@/src/rules/csv/preview';
import { stage, type Pace } from '@/src/rules/slices';
import type { ByteSource } from '@/src/types/platform';
import type { Routes } from '@/src/types/routes';
import { useRepository, useWrite } from './data';
import { useOneAtATime } from './useOneAtATime';
import { useSettings } from './useSettings';
import { useSlicedWork } from './useSlicedWork';

/** A file as far as it could be read without another answer from the owner. */
interface Reading {
  source: ByteSource;
  letters?: string;
  /** Null until the letters are known. */
  grids: Grid[] | null;
  grid?: Grid;
  choices: Choices;
  doubt?: Doubt;
  ready?: { rows: ImportRows; plan: ImportPlan };
}

/** A file on its way in: picked, read, previewed under the owner's choices, then saved. */
export function useCsvImport(target: Routes['Import'], onSaved: () => void) {
  const repository = useRepository();
  const { currency } = useSettings();
  const write = useWrite('runImport', {
    saved: ({ added, updated }) => i18n.t('csv.saved', { added, updated }),
  });
  const work = useSlicedWork();
  const [, alone] = useOneAtATime();
  const [file, setFile] = useState<Reading | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  async function reviewed(reading: Reading, pace: Pace): Promise<Reading> {
    if (!reading.grid) return reading;
    const rows = await readRows(reading.grid, target, { ...reading.choices, currency }, stage(pace, 0, 0.6));
    if (rows.ask !== null) return { ...reading, doubt: rows };
    return { ...reading, ready: { rows, plan: await repository.planImport(rows, stage(pace, 0.6, 1)) } };
  }

  async function read(meanwhile: Reading | null, job: (pace: Pace) => Promise<Reading>) {
    setFile(meanwhile);
    setFailure(null);
    write.reset();
    const outcome = await work.start(job);
    if (!outcome) return;
    setFile(outcome.value);
    setFailure(outcome.failure);
  }

  const open = (source: ByteSource, letters?: string) =>
    read(null, async (pace) => {
      const grids = await readGrids(await bytesToImport(source), target.kind, letters, stage(pace, 0, 0.3));
      const grid = evidentGrid(grids ?? []);
      return reviewed({ source, letters, grids, grid, choices: {} }, stage(pace, 0.3, 1));
    });

  function answer(changes: Partial<Reading>) {
    if (!file) return;
    const reading = { ...file, ...changes, doubt: undefined, ready: undefined };
    void read(reading, (pace) => reviewed(reading, pace));
  }

  async function save(rows: ImportRows, pace: Pace) {
    if (!(await write.run(rows, pace))) return;
    setFile(null);
    onSaved();
  }

  function cancel() {
    work.cancel();
    if (!file?.ready) setFile(null);
  }

  return {
    file,
    failure,
    percent: work.percent,
    cancel,
    pick: () => alone(pickFile).then((source) => source && open(source), setFailure),
    chooseLetters: (letters: string) => file && open(file.source, letters),
    chooseTab: (name: string) =>
      answer({ grid: file?.grids?.find((grid) => grid.name === name), choices: {} }),
    choose: (changes: Choices) => answer({ choices: { ...file?.choices, ...changes } }),
    save: (rows: ImportRows) => alone(() => work.start((pace) => save(rows, pace))),
    saving: write.pending,
    saveError: write.error,
  };
}

export type ImportFlow = ReturnType<typeof useCsvImport>;
