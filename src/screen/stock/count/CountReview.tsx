import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { dotted } from '@/src/documents/recordWords';
import { useFirstAnswer, useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { reviewOf, type ShelfCount } from '@/src/rules/shelfCount';
import type { Product } from '@/src/types/products';
import { useStockWords } from '../useStockWords';

interface Props {
  count: ShelfCount;
  onRecount: (product: Product) => void;
  onSaved: () => void;
  onClose: () => void;
}

export function CountReview({ count, onRecount, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const { money, packs, language } = useFormat();
  const words = useStockWords();
  const { data, error, refetch } = useFirstAnswer(
    'getProducts',
    count.entries.map(({ productId }) => productId),
  );
  const saving = useWrite('adjustStock', { hurry: true, saved: t('stock.count.saved') });
  const { lines, differences, unreadable, short, over } = reviewOf(count, data ?? [], language);

  async function save() {
    if (await saving.run({ id: count.id, reason: 'count', lines })) onSaved();
  }

  const header = short + over > 0 && (
    <>
      {short > 0 && <ValueRow label={t('stock.count.short')} value={money(short)} tone="red" />}
      {over > 0 && <ValueRow label={t('stock.count.over')} value={money(over)} tone="green" />}
    </>
  );

  const footer = (
    <>
      {unreadable && (
        <Notice
          text={t('stock.count.unreadable', { name: unreadable.name })}
          action={{ label: t('stock.count.retype'), onPress: () => onRecount(unreadable) }}
        />
      )}
      <Notice text={saving.error} />
      <Button
        label={t('stock.count.save')}
        disabled={lines.length === 0 || Boolean(unreadable)}
        busy={saving.pending}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet visible scroll={false} title={t('stock.count.differences')} onClose={onClose} footer={footer}>
      <PagedList
        list={{ items: differences, isPending: !data && !error, error, retry: refetch }}
        keyOf={({ productId }) => productId}
        header={header}
        empty={lines.length > 0 && <Empty icon="check" title={t('stock.count.allMatch')} />}
        renderItem={({ product, quantity, seen }) => {
          const { name, counted, pack, unit, costPrice } = product;
          return (
            <ListRow
              title={name}
              subtitle={
                counted
                  ? dotted(
                      t('stock.count.expected', { qty: packs(seen, pack?.size, unit) }),
                      header && costPrice === null && t('stock.count.noCost'),
                    )
                  : t('stock.count.first')
              }
              value={packs(quantity, pack?.size, unit)}
              badge={counted ? words.change(quantity - seen, unit) : null}
              onPress={() => onRecount(product)}
            />
          );
        }}
      />
    </Sheet>
  );
}
