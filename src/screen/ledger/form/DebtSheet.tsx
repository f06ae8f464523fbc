import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { billByAmount, saleByAmount } from '@/src/rules/ledger';
import * as schemas from '@/src/rules/schemas';
import { MoneySheet, type LedgerSheetProps } from './MoneySheet';
import { useSavedWords } from './useSavedWords';

/** Goods written in the book by their amount alone: a credit sale, or a purchase on account. */
export function DebtSheet(sheet: LedgerSheetProps) {
  const { t } = useTranslation();
  const { type } = sheet.party;
  const saved = useSavedWords();
  const sale = useWrite('saveSale', { saved });
  const bill = useWrite('savePurchase', { saved });
  const isSale = type === 'customer';
  return (
    <MoneySheet
      {...sheet}
      inInstalments
      effect="debt"
      title={t(`ledger.${type}.debt`)}
      hint={t(`ledger.${type}.debtHint`)}
      saveLabel={t('ledger.money.saveDebt')}
      text={{ label: t(`ledger.${type}.debtText`), rule: isSale ? schemas.shortText : schemas.note }}
      write={isSale ? sale : bill}
      onSave={(draft) => (isSale ? sale.run(saleByAmount(draft)) : bill.run(billByAmount(draft)))}
    />
  );
}
