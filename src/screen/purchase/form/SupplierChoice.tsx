import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import type { Party } from '@/src/types/records';

interface Props {
  supplier: Party | null;
  onChoose: () => void;
  onRemove: () => void;
}

export function SupplierChoice({ supplier, onChoose, onRemove }: Props) {
  const { t } = useTranslation();
  return (
    <Panel flush>
      <ListRow
        icon="truck-outline"
        title={supplier?.name ?? t('ledger.supplier.pick')}
        subtitle={t(supplier ? 'ledger.supplier.one' : 'ledger.supplier.none')}
        chevron={!supplier}
        trailing={
          supplier && <IconButton icon="close" label={t('purchase.removeSupplier')} onPress={onRemove} />
        }
        onPress={onChoose}
      />
    </Panel>
  );
}
