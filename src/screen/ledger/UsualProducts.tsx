import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { Party } from '@/src/types/records';

export function UsualProducts({ party }: { party: Party }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const nav = useNav();
  const products = useRead('usualProducts', party.id).data ?? [];
  if (products.length === 0) return null;
  return (
    <ChipRow label={t(`ledger.${party.type}.usual`)}>
      {products.map(({ productId, name, lastPrice }) => (
        <Chip
          key={productId}
          label={`${money(lastPrice)} · ${name}`}
          onPress={() => nav.navigate('ProductPage', { id: productId })}
        />
      ))}
    </ChipRow>
  );
}
