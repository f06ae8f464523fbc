import { randomUUID } from 'node:crypto';
import { byId, distinct } from '@/src/rules/collections';
import { ensure } from '@/src/rules/refusal';
import type { Repository } from '@/src/service/repository';
import type { PaidNow } from '@/src/types/drafts';
import type {
  AdjustReason,
  ExpenseCategory,
  Language,
  PartyType,
  PayMethod,
  SaleMethod,
  Unit,
} from '@/src/types/records';

interface Steps {
  settings: { language: Language };
  product: {
    name: string;
    price: number;
    cost?: number | null;
    qty?: number;
    unit?: Unit;
    code?: string;
    low?: number;
    tracked?: boolean;
  };
  party: { type: PartyType; name: string; opening?: number; date?: string };
  sale: {
    method: SaleMethod;
    lines: { product?: string; qty?: number; price?: number; amount?: number }[];
    party?: string;
    discount?: number;
    percent?: number;
    cardPart?: number;
    paidNow?: PaidNow;
  };
  return: { sale: string; method: SaleMethod; lines: { line: number; qty: number }[] };
  purchase: {
    method: PayMethod | 'account';
    lines: { product: string; qty: number; cost?: number; total?: number }[];
    party?: string;
    paidNow?: PaidNow;
  };
  payment: { party: string; amount: number; method: PayMethod; date?: string; refund?: boolean };
  entry: { party: string; amount: number; date?: string };
  expense: { category: ExpenseCategory; amount: number; method: PayMethod; date?: string };
  adjust: { product: string; qty: number; reason: AdjustReason };
  cost: { product: string; cost: number | null };
  void: object;
  restore: object;
}

/** A step's label serves as the record's id. */
export type Action = { [Name in keyof Steps]: { do: Name; id: string } & Steps[Name] }[keyof Steps];

async function sell(shop: Repository, step: Action & { do: 'sale' }) {
  const products = byId(await shop.getProducts(distinct(step.lines.map((line) => line.product ?? null))));
  return shop.saveSale({
    id: step.id,
    method: step.method,
    partyId: step.party ?? null,
    cardPart: step.cardPart ?? null,
    paidNow: step.paidNow ?? null,
    tendered: null,
    discount:
      step.percent === undefined
        ? { kind: 'amount', value: step.discount ?? 0 }
        : { kind: 'percent', value: Math.round(step.percent * 100) },
    lines: step.lines.map((line) => {
      const product = products.get(line.product ?? '');
      return {
        productId: line.product ?? null,
        name: product?.name ?? '',
        unit: product?.unit ?? 'piece',
        qty: line.qty ?? 0,
        unitPrice: line.price ?? product?.salePrice ?? 0,
        amount: line.amount ?? null,
      };
    }),
  });
}

async function restore(shop: Repository) {
  const pieces: Buffer[] = [];
  await shop.exportBackup(async (text) => void pieces.push(Buffer.from(text)));
  const bytes = Buffer.concat(pieces);
  await shop.eraseAll();
  await shop.restoreBackup({
    name: 'backup.json',
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  });
}

export async function perform(shop: Repository, step: Action): Promise<unknown> {
  const { id } = step;
  switch (step.do) {
    case 'settings':
      return shop.saveSettings({ language: step.language });
    case 'product':
      return shop.saveProduct({
        id,
        name: step.name,
        code: step.code ?? null,
        unit: step.unit ?? 'piece',
        salePrice: step.price,
        costPrice: step.cost ?? null,
        startingQuantity: step.qty ?? 0,
        lowStock: step.low ?? null,
        warnLow: true,
        tracked: step.tracked ?? true,
        category: null,
      });
    case 'party': {
      const opening = { amount: step.opening ?? 0, day: step.date };
      const { type, name } = step;
      return shop.saveParty({ id, type, name, opening, phone: null, note: null, creditLimit: null });
    }
    case 'sale':
      return sell(shop, step);
    case 'return': {
      const lines = step.lines.map(({ line, qty }) => ({ position: line, qty }));
      return shop.saveReturn({ id, saleId: step.sale, method: step.method, lines });
    }
    case 'purchase':
      return shop.savePurchase({
        id,
        partyId: step.party ?? null,
        method: step.method === 'account' ? 'credit' : step.method,
        paidNow: step.paidNow ?? null,
        lines: step.lines.map(({ product, qty, cost, total }) => ({
          productId: product,
          qty,
          costIs: total === undefined ? 'unit' : 'total',
          cost: total ?? cost ?? Number.NaN,
          newSalePrice: null,
        })),
      });
    case 'payment':
      return shop.recordPayment({
        ...step,
        partyId: step.party,
        day: step.date,
        refund: !!step.refund,
        note: null,
      });
    case 'entry': {
      const reason = step.amount > 0 ? 'charge' : 'writeOff';
      const amount = Math.abs(step.amount);
      return shop.recordEntry({ id, partyId: step.party, reason, amount, day: step.date, note: null });
    }
    case 'expense':
      return shop.recordExpense({ ...step, day: step.date, note: null });
    case 'adjust': {
      const lines = [{ productId: step.product, quantity: step.qty }];
      return shop.adjustStock({ id: randomUUID(), reason: step.reason, lines });
    }
    case 'cost': {
      const [product] = await shop.getProducts([step.product]);
      ensure(product, 'notFound');
      return shop.saveProduct({ ...product, costPrice: step.cost });
    }
    case 'void':
      return shop.voidRecord(id);
    case 'restore':
      return restore(shop);
  }
}
