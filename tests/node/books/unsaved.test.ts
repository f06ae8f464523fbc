import { expect, test } from '@jest/globals';
import { workedCases } from '../support/books';
import { partyDraft } from '../support/shop';

const tea = [['tea', 1000]];
const backUp = async (shop) => shop.markBackedUp(await shop.exportBackup(async () => undefined));
const isBackedUp = async (shop) => (await shop.backupStatus()).unsavedSince === null;

workedCases((inShop) => {
  test(
    'as many sales as there were deleted products are not backed up',
    inShop(async ({ shop, stock, sell }) => {
      const ids = Array.from({ length: 20 }, (_, index) => `new-${index}`);
      for (const id of ids) await stock(id);
      await backUp(shop);
      expect(await isBackedUp(shop)).toBe(true);
      for (const id of ids) await shop.deleteProduct(id);
      for (const id of ids) await sell(`sale-${id}`, tea);
      expect(await isBackedUp(shop)).toBe(false);
    }),
  );

  test(
    'an edited opening balance is not backed up',
    inShop(async ({ shop }) => {
      const owing = (amount) => partyDraft('cafe', 'customer', { opening: { amount, day: '2026-03-01' } });
      await shop.saveParty(owing(50000));
      await backUp(shop);
      await shop.saveParty(owing(5000));
      expect(await isBackedUp(shop)).toBe(false);
    }),
  );

  test(
    'a sale made a year ahead and voided does not silence the reminder',
    inShop(async ({ shop, at, sell }) => {
      await backUp(shop);
      at(367);
      await sell('ahead', tea);
      at(2);
      await shop.voidRecord('ahead');
      at(9);
      expect((await shop.backupStatus()).remind).toBe(true);
    }),
  );
});
