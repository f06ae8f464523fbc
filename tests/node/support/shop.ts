import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '@/apis/memory/storage';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { PLAIN_PARTY, PLAIN_PRODUCT } from '@/src/rules/blanks';
import { emptyCart } from '@/src/rules/cart';
import { createRepository } from '@/src/service/repository';
import { upgradeShop } from '@/src/service/upgrade';
import { nodeDriver } from '@/tools/nodeDriver';

export const STORAGES = {
  sqlite: (db = nodeDriver()) => openSqliteStorage(db, upgradeShop),
  memory: async () => createMemoryStorage(),
};

/** A set-up shop with a clock that stands still until `clock.now` is changed. */
export async function openShop(open = STORAGES.sqlite, newId = randomUUID) {
  const storage = await open();
  const clock = { now: new Date(2026, 2, 2, 9) };
  const shop = createRepository({ storage, now: () => clock.now, newId });
  await shop.saveSettings({ shopName: 'Corner Shop' });
  return { shop, storage, clock };
}

export const productDraft = (id, fields = {}) => ({
  ...PLAIN_PRODUCT,
  id,
  name: id,
  salePrice: 12000,
  costPrice: 9000,
  startingQuantity: 10000,
  ...fields,
});

export const partyDraft = (id, type = 'customer', fields = {}) => ({
  ...PLAIN_PARTY,
  id,
  type,
  name: id,
  ...fields,
});

/** Lines are [productId, qty, unitPrice]. */
export const saleDraft = (id, lines, fields = {}) => ({
  ...emptyCart(id),
  lines: lines.map(([productId, qty, unitPrice = 12000]) => ({
    productId,
    name: productId,
    unit: 'kg',
    qty,
    packSize: null,
    unitPrice,
    listPrice: null,
    amount: null,
  })),
  ...fields,
});

/** Lines are [productId, qty, unitCost]. */
export const purchaseDraft = (id, lines, fields = {}) => ({
  id,
  partyId: null,
  method: 'cash',
  paidNow: null,
  lines: lines.map(([productId, qty, cost]) => ({
    productId,
    qty,
    packSize: null,
    cost,
    costIs: 'unit',
    newSalePrice: null,
  })),
  ...fields,
});
