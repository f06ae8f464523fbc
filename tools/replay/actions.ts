import { randomUUID } from 'node:crypto';
import { PLAIN_PARTY, PLAIN_PRODUCT } from '@/src/rules/blanks';
import type { Repository } from '@/src/service/repository';
import { importFile } from './importPreview';
import type { Action } from './steps';
import { purchaseOf, saleOf } from './trade';

export async function perform(shop: Repository, step: Action): Promise<unknown> {
  const { id = randomUUID(), date: day } = step;
  switch (step.do) {
    case 'settings':
      return shop.saveSettings({ language: step.language });
    case 'product':
      return shop.saveProduct({
        ...PLAIN_PRODUCT,
        id,
        name: step.name,
        codes: [step.code ?? [], step.codes ?? []].flat(),
        pack: step.pack ? { price: null, code: null, ...step.pack } : null,
        unit: step.unit ?? 'piece',
        salePrice: step.price,
        costPrice: step.cost ?? null,
        startingQuantity: step.qty,
        lowStock: step.low ?? null,
        tracked: step.tracked ?? true,
      });
    case 'party': {
      const { type, name, phone = null, opening: amount = 0 } = step;
      return shop.saveParty({ ...PLAIN_PARTY, id, type, name, phone, opening: { amount, day } });
    }
    case 'sale':
      return shop.saveSale(await saleOf(shop, id, step));
    case 'return': {
      const lines = step.lines.map(({ line, qty }) => ({ position: line, qty }));
      return shop.saveReturn({ id, saleId: step.sale, method: step.method, lines });
    }
    case 'purchase':
      return shop.savePurchase(await purchaseOf(shop, id, step));
    case 'sendBack':
      return shop.saveSendBack(await purchaseOf(shop, id, step));
    case 'payment':
      return shop.recordPayment({ ...step, id, day, partyId: step.party, refund: !!step.refund });
    case 'entry': {
      const reason = step.amount > 0 ? 'charge' : 'writeOff';
      return shop.recordEntry({
        ...step,
        id,
        day,
        partyId: step.party,
        reason,
        amount: Math.abs(step.amount),
      });
    }
    case 'expense':
      return shop.recordExpense({ ...step, id, day });
    case 'income':
      return shop.recordIncome({ ...step, id, day });
    case 'ownCash':
      return shop.recordOwnCash({
        id,
        day,
        reason: step.amount > 0 ? 'putIn' : 'takenOut',
        amount: Math.abs(step.amount),
      });
    case 'drawer':
      return shop.countDrawer({ id, counted: step.counted, dayBegan: step.opening });
    case 'adjust':
      return shop.adjustStock({
        id,
        reason: step.reason,
        lines: [{ productId: step.product, quantity: step.qty }],
      });
    case 'cost':
      return shop.saveCosts([{ id: step.product, costPrice: step.cost, costSince: step.since }]);
    case 'import':
      return importFile(shop, step);
    case 'void':
      return shop.voidRecord(id);
  }
}
