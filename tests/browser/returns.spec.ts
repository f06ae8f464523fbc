import { partyDraft, saleDraft } from '../node/support/shop';
import { faultsOn } from './days/inspect';
import { openStock, press, sees } from './goods';
import { expect, field, openTab, test } from './shop';

test.use({ viewport: { width: 360, height: 640 } });

test('a long order is searched, and what was sold in cases comes back in cases and singles', async ({
  page,
}) => {
  const others = Array.from({ length: 8 }, (_, index) => `Flour ${index}`);
  const products = {
    ...Object.fromEntries(others.map((name) => [name, {}])),
    Çay: { pack: { size: 24000, price: null, code: null } },
  };
  await openStock(page, products, async (shop) => {
    await shop.saveParty(partyDraft('Market', 'customer'));
    const order = saleDraft('order', [...others.map((name) => [name, 1000]), ['Çay', 72000, 24000]], {
      method: 'credit',
      partyId: 'Market',
    });
    order.lines.at(-1).packSize = 24000;
    await shop.saveSale({ ...order, paidNow: { amount: 100000, method: 'cash' } });
  });
  await openTab(page, 'More');
  await press(page, /^Sales history/, /^Sale #1/, 'Return or exchange');
  await field(page, 'Search this sale').fill('cay');
  await expect(field(page, 'Flour 0')).toHaveCount(0);
  await sees(page, 'Up to 3 cases · ₺720.00');
  await field(page, 'Çay (cases)').fill('4');
  await expect(page.getByRole('alert')).toBeVisible();
  await field(page, 'Çay (cases)').fill('1');
  await field(page, 'Çay').fill('2');
  await sees(page, 'Balance after₺420.00');
  expect(await faultsOn(page)).toEqual([]);

  await press(page, 'Refund ₺260.00', 'Return or exchange', 'All of it');
  await expect(field(page, 'Çay (cases)')).toHaveValue('1');
  await expect(field(page, 'Çay')).toHaveValue('22');
  await sees(page, 'Balance after₺40.00 in credit');
  await field(page, 'Search this sale').fill('flour 3');
  await expect(field(page, 'Flour 0')).toHaveCount(0);
  await expect(field(page, 'Çay')).toBeVisible();
});
