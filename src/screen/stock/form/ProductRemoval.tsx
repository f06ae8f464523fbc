import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import type { Facts } from './productFields';

interface Props {
  facts: Facts;
  onRemoved: () => void;
}

/** Offers Delete for a product or a whole family without history, and Archive for any other. */
export function ProductRemoval({ facts: { product, members, deletable }, onRemoved }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { id, name } = (members && product.family) ?? product;
  const way = deletable ? 'delete' : 'archive';
  const options = { saved: t(`stock.removal.${way}d`, { name }) };
  const deleting = useWrite(members ? 'deleteFamily' : 'deleteProduct', options);
  const archiving = useWrite(members ? 'setFamilyArchived' : 'setProductArchived', options);
  const { pending, error } = deletable ? deleting : archiving;

  async function remove() {
    if (await (deletable ? deleting.run(id) : archiving.run(id, true))) onRemoved();
  }

  if (product.archived && !deletable) return null;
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
