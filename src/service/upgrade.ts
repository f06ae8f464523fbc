// What an upgrade cannot do in SQL. It runs in the migration's transaction, on the newest tables.
import { z } from 'zod';
import { EMPTY_ACCOUNT, balanceDelta } from '../rules/balance';
import { ascending, byId } from '../rules/collections';
import { dayOf, oneDay, stampOf } from '../rules/days';
import { TURNS } from '../rules/records';
import { tallyOf } from '../rules/tally';
import { OWN_CASH_REASONS, type ShopRecord } from '../types/records';
import type { Progress } from '../types/reports';
import type { Tables } from '../types/storage';
import { settleAccounts } from './accounts';
import { closingSchema, type Closing } from './backup/format1';
import { newRecord } from './context';
import { PAGE_SIZE } from './paging';
import { post } from './posting';
import { everyParty, everyProduct, walkRecords } from './walk';

/** Works out again all that is kept only for speed: search and sort keys, codes, totals and accounts. */
async function rebuild(tables: Tables, progress?: Progress) {
  const { seq } = await tables.lastNumbers();
  const parties = byId((await everyParty(tables)).map((party) => ({ ...party, ...EMPTY_ACCOUNT })));
  await tables.putProducts(await everyProduct(tables));
  await tables.clearTotals();
  await walkRecords(tables, async (records, lastSeq) => {
    for (const record of records) {
      const party = parties.get(record.partyId ?? '');
      if (party) party.balance += balanceDelta(record);
    }
    await tables.addTally(tallyOf(records));
    await tables.putRecordKeys(records);
    progress?.(lastSeq, seq);
  });
  await tables.putParties([...parties.values()]);
  await settleAccounts(tables, [...parties.values()]);
}

/** The closing's turn, which is that of the last record entered before it, and its day's records entered since. */
async function aroundClosing(tables: Tables, { day, savedAt }: Closing) {
  const since: ShopRecord[] = [];
  for (;;) {
    const query = { range: oneDay(day), before: since.at(-1), headsOnly: true, limit: PAGE_SIZE };
    const records = await tables.findRecords(query);
    for (const record of records) {
      if (record.createdAt <= savedAt) return { turn: record.seq, since };
      since.push(record);
    }
    if (records.length < PAGE_SIZE) return { turn: TURNS.backDated, since };
  }
}

/** Format 1 kept one closing a day. Each becomes what the day began with, the owner's cash, and a count. */
export async function enterClosings(tables: Tables, closings: Closing[]): Promise<void> {
  for (const closing of [...closings].sort((a, b) => ascending(a.day, b.day))) {
    const { day, openingFloat, putIn, takenOut, counted, cashChange } = closing;
    const { turn, since } = await aroundClosing(tables, closing);
    let made = 0;
    // Ids follow from the day, so that a database and its backup upgrade to the same shop.
    const newId = () => `${day.replace(/-/g, '')}-0000-8000-8000-00000000000${++made}`;
    const context = { tables, newId, stamp: { ...stampOf(new Date(closing.savedAt)), day } };
    const expected = openingFloat + cashChange + putIn - takenOut;
    const records = [
      newRecord(context, 'drawer', { reason: 'dayBegan', turn: TURNS.dayBegan, total: openingFloat }),
      ...OWN_CASH_REASONS.filter((reason) => closing[reason] > 0).map((reason) =>
        newRecord(context, 'ownCash', { reason, turn, total: closing[reason] }),
      ),
      newRecord(context, 'drawer', { reason: 'counted', turn, total: counted, expected }),
    ];
    const amended = since
      .filter((record) => dayOf(record.createdAt) > day)
      .map((before) => ({ before, after: { ...before, turn: TURNS.backDated } }));
    await post(tables, records, { amended });
  }
}

export async function upgradeShop(tables: Tables, fromVersion: number, progress?: Progress): Promise<void> {
  await rebuild(tables, progress);
  if (fromVersion > 1) return;
  const closings = z.array(closingSchema).parse(JSON.parse((await tables.getState('closings')) ?? '[]'));
  await enterClosings(tables, closings);
  await tables.putState('closings', null);
}
