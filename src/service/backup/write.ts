// A backup is held to all that a restore will ask of it, as it is written. So the app never writes one that it
// would refuse, and writing one to nowhere is the fullest check of a shop.
import type { z } from 'zod';
import { NO_SUM, withText } from '../../rules/checksum';
import { fromKeys, inChunks } from '../../rules/collections';
import { LIMITS } from '../../rules/limits';
import { ensure } from '../../rules/refusal';
import type { BackupMark, BackupSummary } from '../../types/backup';
import type { Append } from '../../types/platform';
import type { Progress } from '../../types/reports';
import type { Tables } from '../../types/storage';
import { faultsAgainst } from '../audit/audit';
import { Recount } from '../audit/recount';
import type { Context } from '../context';
import { getSettings } from '../settings';
import { everyParty, everyProduct, walkRecords } from '../walk';
import { FORMAT, LISTS, VERSION, formatOf, isCarried, partyItem, productItem, recordItem } from './format';
import { stateSchema } from './format2';
import { summaryOf } from './load';

type List = (typeof LISTS)[number];

const ITEMS_A_PIECE = 500;
/** About how much of the work comes before the first record. */
const CHECKING_SHARE = 0.5;

function ensureSound(condition: unknown): asserts condition {
  ensure(condition, 'damagedDatabase');
}

export const checkPages = async (tables: Tables): Promise<void> => ensureSound(await tables.arePagesSound());

async function writeShop(tables: Tables, savedAt: string, append: Append | null, progress?: Progress) {
  const { seq, saleNumber } = await tables.lastNumbers();
  const checking = Math.ceil(seq * CHECKING_SHARE);
  await checkPages(tables);
  progress?.(Math.floor(checking / 2), checking + seq);
  ensureSound(await tables.areRowsSound());

  const format = formatOf(VERSION);
  const settings = await getSettings({ tables });
  const shop = { savedAt, nextSaleNumber: saleNumber + 1, nextSeq: seq + 1, settings };
  ensureSound(settings && format.shop.safeParse(shop).success);
  const recount = new Recount();
  const counts = fromKeys(LISTS, () => 0);
  let sum = NO_SUM;

  function summed(value: object) {
    const text = JSON.stringify(value);
    sum = withText(sum, text);
    return text;
  }

  async function writeItems(list: List, schema: z.ZodType, items: object[]) {
    for (const piece of inChunks(items, ITEMS_A_PIECE)) {
      ensureSound(piece.every((item) => schema.safeParse(item).success));
      await append?.(`${counts[list] > 0 ? ',' : ''}\n${piece.map(summed).join(',\n')}`);
      counts[list] += piece.length;
    }
  }

  const writers: Record<List, () => Promise<void>> = {
    products: async () =>
      writeItems(
        'products',
        format.product,
        recount.addProducts(await everyProduct(tables)).map(productItem),
      ),
    parties: async () =>
      writeItems('parties', format.party, recount.addParties(await everyParty(tables)).map(partyItem)),
    records: () =>
      walkRecords(tables, async (batch, lastSeq) => {
        await writeItems('records', format.record, batch.map(recordItem));
        await recount.addRecords(tables, batch);
        progress?.(checking + lastSeq, checking + seq);
      }),
    async state() {
      const fits = (row: object) => JSON.stringify(row).length < LIMITS.backupItemBytes;
      const rows = (await tables.everyState()).filter((row) => isCarried(row.key) && fits(row));
      await writeItems('state', stateSchema, rows);
    },
  };

  await append?.(`{"format":"${FORMAT}","version":${VERSION},\n"shop":${summed(shop)},\n`);
  for (const list of LISTS) {
    await append?.(`"${list}":[`);
    await writers[list]();
    await append?.('],\n');
  }
  ensureSound((await faultsAgainst(tables, recount)).length === 0);
  await append?.(`"counts":${JSON.stringify(counts)},"checksum":${sum >>> 0}}`);
  return summaryOf({ savedAt, settings }, recount);
}

/** Writes the shop as JSON, one item a line, without holding more than a batch of its records. */
export async function writeBackup(
  { tables, stamp }: Omit<Context, 'newId'>,
  append: Append,
  progress?: Progress,
): Promise<BackupMark> {
  const { savedAt } = await writeShop(tables, stamp.createdAt, append, progress);
  return { savedAt, revision: (await tables.getChanges()).revision };
}

/** Refuses a shop that could not be backed up and restored as it is. */
export const checkShop = (tables: Tables, progress?: Progress): Promise<Omit<BackupSummary, 'savedAt'>> =>
  writeShop(tables, new Date(0).toISOString(), null, progress);
