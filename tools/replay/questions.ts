import { DEFAULT_SETTINGS } from '@/src/rules/blanks';
import { differenceOf } from '@/src/rules/drawer';
import { nextDueOf, overdueOf } from '@/src/rules/dues';
import { peek, requiredNumber } from '@/src/rules/fields';
import type { NumberKind } from '@/src/rules/numbers';
import { measureOf } from '@/src/rules/scan';
import * as schemas from '@/src/rules/schemas';
import { isLow } from '@/src/rules/stock';
import { one } from '@/src/service/context';
import type { Repository } from '@/src/service/repository';
import type { Day } from '@/src/types/records';
import type { Language } from '@/src/types/settings';
import { importPreview, type ImportStep } from './importPreview';

export type Question =
  | { show: 'product' | 'sale' | 'party'; id: string }
  | { show: 'ledger' | 'drawer' }
  | { show: 'report'; from: string; to: string }
  | { show: 'typed'; text: string; language: Language; as: NumberKind }
  | { show: 'search' | 'scan'; text: string }
  | ({ show: 'import' } & ImportStep);

async function namesFound(shop: Repository, text: string, cursor?: number): Promise<string[]> {
  const { items, next } = await shop.listProducts({ text }, cursor);
  return [
    ...items.map((product) => product.name),
    ...(next === null ? [] : await namesFound(shop, text, next)),
  ];
}

export async function answer(shop: Repository, step: Question, today: Day): Promise<unknown> {
  switch (step.show) {
    case 'product': {
      const product = await one(shop.getProducts([step.id]));
      const { defaultLowStock } = (await shop.getSettings()) ?? DEFAULT_SETTINGS;
      const low = isLow(product, defaultLowStock);
      return { qty: product.tracked ? product.quantity : null, cost: product.costPrice, low };
    }
    case 'sale': {
      const { record } = await shop.getRecord(step.id);
      return { total: record.total, lineNets: record.lines.map((line) => line.net) };
    }
    case 'party': {
      const party = await one(shop.getParties([step.id]));
      const { balance, owedSince } = party;
      return { balance, owedSince, overdue: overdueOf(party, today), nextDue: nextDueOf(party) };
    }
    case 'drawer': {
      const { expected, latest } = await shop.drawer(today);
      return { expected, difference: latest && differenceOf(latest) };
    }
    case 'ledger': {
      const { customer, supplier } = await shop.ledgerSummary();
      return { receivable: customer.owed, payable: supplier.owed };
    }
    case 'report': {
      const { figures, topByRevenue } = await shop.report({ from: step.from, to: step.to });
      return { ...figures, count: figures.saleCount, topRevenue: topByRevenue.map((row) => row.revenue) };
    }
    case 'typed': {
      const rule = step.as === 'money' ? schemas.total : schemas.quantity;
      return { value: peek(requiredNumber(step.as, rule, step.language), step.text) };
    }
    case 'search':
      return { names: await namesFound(shop, step.text) };
    case 'scan': {
      const scan = await shop.scan(step.text);
      return { name: scan?.product.name ?? null, qty: null, ...(scan && measureOf(scan, 'weight')) };
    }
    case 'import':
      return importPreview(shop, step);
  }
}
