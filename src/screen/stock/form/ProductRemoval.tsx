import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { toast } from '@/src/store/toast';
import type { Product } from '@/src/types/records';

interface Props {
  product: Product;
  deletable: boolean;
  onRemoved: () => void;
}

/** Offers Delete for a product without history, and Archive for any other. */
export function ProductRemoval({ product: { id, name, archived }, deletable, onRemoved }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const deleting = useWrite('deleteProduct');
  const archiving = useWrite('setProductArchived');
  const way = deletable ? 'delete' : 'archive';
  const { pending, error } = deletable ? deleting : archiving;

  async function remove() {
    if (!(await (deletable ? deleting.run(id) : archiving.run(id, true)))) return;
    toast(t(`stock.removal.${way}d`, { name }));
    onRemoved();
  }

  if (archived && !deletable) return null;
  return (
    <>
      <Button
        kind="danger"
        icon={`${way}-outline`}
        label={t(`stock.removal.${way}`)}
        onPress={() => setAsking(true)}
      />
      {!deletable && (
        <Text variant="caption" align="center">
          {t('stock.removal.archiveHint')}
        </Text>
      )}
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`stock.removal.${way}Title`, { name })}
        message={t(`stock.removal.${way}Body`)}
        confirmLabel={t(`stock.removal.${way}`)}
        busy={pending}
        error={error}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
