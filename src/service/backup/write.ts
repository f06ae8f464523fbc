import { fromKeys, inChunks } from '../../rules/collections';
import { ensure } from '../../rules/refusal';
import type { BackupMark } from '../../types/backup';
import type { Progress } from '../../types/reports';
import type { Context } from '../context';
import { getSettings } from '../settings';
import { everyParty, everyProduct, walkRecords } from '../walk';
import { FORMAT, LISTS, VERSION, partyEntry, productEntry, recordEntry } from './format';

type List = (typeof LISTS)[number];

const ITEMS_A_PIECE = 500;

/** Writes the shop as JSON, one item a line, without holding more than a batch of its records. */
export async function writeBackup(
  context: Context,
  append: (text: string) => Promise<void>,
  progress?: Progress,
): Promise<BackupMark> {
  const { tables, stamp } = context;
  const { seq, saleNumber } = await tables.lastNumbers();
  const settings = await getSettings(context);
  ensure(settings, 'notFound');
  const savedAt = stamp.createdAt;
  const shop = { savedAt, nextSaleNumber: saleNumber + 1, nextSeq: seq + 1, settings };
  const counts = fromKeys(LISTS, () => 0);

  async function writeItems(list: List, items: object[]) {
    for (const piece of inChunks(items, ITEMS_A_PIECE)) {
      await append(
        `${counts[list] > 0 ? ',' : ''}\n${piece.map((item) => JSON.stringify(item)).join(',\n')}`,
      );
      counts[list] += piece.length;
    }
  }

  const writers: Record<List, () => Promise<void>> = {
    products: async () => writeItems('products', (await everyProduct(tables)).map(productEntry)),
    parties: async () => writeItems('parties', (await everyParty(tables)).map(partyEntry)),
    records: () =>
      walkRecords(tables, async (batch, lastSeq) => {
        await writeItems('records', batch.map(recordEntry));
        progress?.(lastSeq, seq);
      }),
  };

  await append(`{"format":"${FORMAT}","version":${VERSION},\n"shop":${JSON.stringify(shop)},\n`);
  for (const list of LISTS) {
    await append(`"${list}":[`);
    await writers[list]();
    await append('],\n');
  }
  await append(`"counts":${JSON.stringify(counts)}}`);
  return { savedAt, revision: (await tables.getChanges()).revision };
}
