// The browser's SQLite can neither list nor rename its files, so an index says which of them each name stands for.
import { deleteDatabaseAsync } from 'expo-sqlite';

import { createQueue } from '@/src/rules/queue';
import type { DatabaseFolder } from '@/src/types/platform';

import { newId } from './crypto';
import { connect } from './sqlDriver';

type Index = Record<string, string>;

const indexFile = async () =>
  (await navigator.storage.getDirectory()).getFileHandle('databases.json', { create: true });

/** Format 1 had no index. It counted up to leave a damaged file behind. */
function format1Index(): Index {
  const generation = Number(localStorage.getItem('tezgah.database-generation'));
  const pathOf = (count: number) => (count === 0 ? 'shop.db' : `shop-${count}.db`);
  return { 'shop.db': pathOf(generation), ...(generation > 0 && { 'damaged.db': pathOf(generation - 1) }) };
}

async function readIndex(): Promise<Index> {
  // This fails in a second tab, before that tab can change the index.
  await (await connect(':memory:')).close();
  const text = await (await (await indexFile()).getFile()).text();
  return text ? (JSON.parse(text) as Index) : format1Index();
}

let index: Index | undefined;
const paths = async () => (index ??= await readIndex());
const inTurn = createQueue();

/** An undefined path takes its name out. The browser replaces the file whole when the stream closes. */
const assign = (changes: Partial<Index>) =>
  inTurn(async () => {
    const text = JSON.stringify({ ...(await paths()), ...changes });
    const stream = await (await indexFile()).createWritable();
    await stream.write(text);
    await stream.close();
    index = JSON.parse(text) as Index;
  });

async function create(name: string) {
  const path = `${newId()}.db`;
  await assign({ [name]: path });
  return path;
}

export const databaseFolder: DatabaseFolder = {
  list: async () => Object.keys(await paths()),
  connect: async (name) => connect((await paths())[name] ?? (await create(name))),
  create,
  rename: async (from, to) => assign({ [to]: (await paths())[from], [from]: undefined }),
  async remove(name) {
    for (const suffix of ['-journal', '']) await deleteDatabaseAsync((await paths())[name] + suffix);
    await assign({ [name]: undefined });
  },
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  mostFiles: 6,
  sideBySide: false,
};

/** Another tab holds the files. Only the message crosses from SQLite's worker, and this is Chromium's. */
export function isOpenElsewhere(error: unknown): boolean {
  return error instanceof Error && error.message.includes('another open Access Handle');
}
