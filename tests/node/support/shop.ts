import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '@/apis/memory/storage';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { emptyCart } from '@/src/rules/cart';
import { createRepository } from '@/src/service/repository';
import { nodeDriver } from '@/tools/nodeDriver';

export const STORAGES = {
  sqlite: () => openSqliteStorage(nodeDriver()),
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
  id,
  name: id,
  code: null,
  unit: 'piece',
  salePrice: 12000,
  costPrice: 9000,
  startingQuantity: 10000,
  lowStock: null,
  warnLow: true,
  tracked: true,
  category: null,
  ...fields,
});

export const partyDraft = (id, type = 'customer', fields = {}) => ({
  id,
  type,
  name: id,
  phone: null,
  note: null,
  creditLimit: null,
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
    unitPrice,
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
    cost,
    costIs: 'unit',
    newSalePrice: null,
  })),
  ...fields,
});
