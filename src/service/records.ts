// Reading and voiding records of any kind.
import { lineAfter, standing } from '../rules/records';
import { ensure } from '../rules/refusal';
import { searchWords } from '../rules/text';
import { VOIDABLE_KINDS, type RecordKind, type ShopRecord } from '../types/records';
import { PAGE_SIZE, newRecord, one, placeAfter, withPartyNames, type Context } from './context';
import { repairCosts } from './costRepair';
import { post } from './posting';

export async function getRecord({ tables }: Context, id: string) {
  const record = await one(withPartyNames(tables, await tables.getRecords([id])));
  const [parent = null] = record.parentId === null ? [] : await tables.getRecords([record.parentId]);
  const children = (await tables.childRecords(id)).filter((child) => child.kind !== 'void');
  return { record, parent, children };
}

/** Newest first. Text searches sales by number, customer or product. */
export async function listRecords(
  { tables }: Context,
  { kind, text = '' }: { kind: RecordKind; text?: string },
  cursor?: Pick<ShopRecord, 'day' | 'seq'>,
) {
  const words = searchWords(text);
  const digits = /^#?(\d{1,15})$/.exec(text.trim())?.[1];
  const number = digits === undefined ? null : Number(digits);
  const records = await (kind === 'sale' && words.length > 0
    ? tables.searchSales({ words, number, before: cursor?.seq, limit: PAGE_SIZE })
    : tables.findRecords({ kinds: [kind], before: cursor, limit: PAGE_SIZE }));
  return { items: await withPartyNames(tables, records), next: placeAfter(records) };
}

export async function voidRecord(context: Context, id: string): Promise<void> {
  const { tables, stamp } = context;
  const record = await one(tables.getRecords([id]));
  const kind = VOIDABLE_KINDS.find((voidable) => voidable === record.kind);
  ensure(kind, 'invalid');
  ensure(record.voidedAt === null, 'alreadyVoided');
  const children = await tables.childRecords(id);
  ensure(standing(children, 'return').length === 0, 'returnsFirst');
  if (kind === 'return' && record.parentId !== null) {
    ensure(
      standing(await tables.childRecords(record.parentId), 'return').at(-1)?.id === id,
      'newerReturnFirst',
    );
  }

  if (kind === 'purchase') await repairCosts(tables, record);
  const voided = [record, ...standing(children, 'payment')];
  await tables.markVoided(
    voided.map((item) => item.id),
    stamp.createdAt,
  );
  const lines = record.lines.map((line) => lineAfter(line, line.position));
  await post(tables, [newRecord(context, 'void', { parentId: id, reason: kind, lines })], { voided });
}
