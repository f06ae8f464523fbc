import { deleteDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/src/types/platform';

import { connect } from './sqlDriver';

/** The browser's SQLite cannot rename a file, so a damaged one is left behind by counting up. */
const GENERATION_KEY = 'tezgah.database-generation';

const currentGeneration = () => Number(localStorage.getItem(GENERATION_KEY));
const fileNameOf = (generation: number) => (generation === 0 ? 'shop.db' : `shop-${generation}.db`);

export function openDriver(): Promise<SqlDriver> {
  return connect(fileNameOf(currentGeneration()));
}

export async function setDatabaseAside(): Promise<void> {
  // There is room for six files, journals included, so only the latest damaged database is kept.
  await deleteDatabasesSetAside();
  localStorage.setItem(GENERATION_KEY, String(currentGeneration() + 1));
}

export async function deleteDatabasesSetAside(): Promise<void> {
  const previous = currentGeneration() - 1;
  if (previous < 0) return;
  await deleteDatabaseAsync(fileNameOf(previous));
  await deleteDatabaseAsync(`${fileNameOf(previous)}-journal`);
}

/** Another tab holds the files. Only the message crosses from SQLite's worker, and this is Chromium's. */
export function isOpenElsewhere(error: unknown): boolean {
  return error instanceof Error && error.message.includes('another open Access Handle');
}
