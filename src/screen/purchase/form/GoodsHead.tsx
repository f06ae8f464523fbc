import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { termsText } from '@/src/documents/ledgerWords';
import { dotted } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { chosenTerms } from '@/src/rules/dues';
import { isDebt, type GoodsForm, type GoodsKind } from '@/src/rules/goodsForm';
import type { Party } from '@/src/types/parties';

interface Props {
  kind: GoodsKind;
  form: GoodsForm;
  supplier?: Party;
  onSupplier: () => void;
  onDetails: () => void;
}

/** The supplier, the date, the due date and the invoice number. */
export function GoodsHead({ kind, form, supplier, onSupplier, onDetails }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { day = today, note, lines } = form;
  const terms = supplier && isDebt(kind, form) && termsText(chosenTerms(form, day, supplier), { t, format });
  return (
    <>
      <Panel flush>
        <ListRow
          chevron
          icon="truck-outline"
          title={supplier?.name ?? t('ledger.supplier.pick')}
          onPress={onSupplier}
        />
        <ListRow
          chevron
          icon="file-document-outline"
          title={note.trim() || t(terms === '' ? 'purchase.detailsAndDue' : 'purchase.details')}
          subtitle={dotted(day === today ? t('common.today') : format.day(day), terms)}
          onPress={onDetails}
        />
      </Panel>
      <Text variant="second">
        {lines.length === 0 ? t(`purchase.${kind}.noLines`) : t('purchase.lineCount', { n: lines.length })}
      </Text>
    </>
  );
}
