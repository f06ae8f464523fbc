import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { recordTitle } from '@/src/documents/recordWords';
import { useRead, useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import type { ShopRecord } from '@/src/types/records';

function RecostedSales({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const query = useRead('salesRecostedBy', purchaseId);
  return (
    <Loaded query={query}>
      {(sales) => sales > 0 && <Text>{t('history.voidRecosts', { sales })}</Text>}
    </Loaded>
  );
}

interface Props {
  record: ShopRecord;
  hasPartPaid: boolean;
  onClose: () => void;
}

export function VoidDialog({ record, hasPartPaid, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { run, pending, error } = useWrite('voidRecord');
  return (
    <ConfirmDialog
      visible
      danger
      title={t('history.voidTitle', { name: recordTitle(record, t), amount: format.money(record.total) })}
      message={t('history.voidMessage', { day: format.day(record.day) })}
      confirmLabel={t('history.voidNow')}
      busy={pending}
      error={error}
      onCancel={onClose}
      onConfirm={async () => {
        if (await run(record.id)) onClose();
      }}
    >
      {hasPartPaid && <Text>{t('history.voidPaidNow')}</Text>}
      {record.kind === 'purchase' && <RecostedSales purchaseId={record.id} />}
    </ConfirmDialog>
  );
}
