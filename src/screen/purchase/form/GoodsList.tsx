import { useFlashListContext } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { SKIP, useList, useRead } from '@/src/hooks/data';
import type { Finder } from '@/src/hooks/useFinder';
import { byId } from '@/src/rules/collections';
import { OPEN_GOODS, type GoodsLine } from '@/src/rules/goodsForm';
import type { Product } from '@/src/types/products';
import { GoodsRow, OfferRow } from './GoodsRow';
import type { GoodsEditing } from './useGoodsForm';

interface Props {
  editing: GoodsEditing;
  /** The purchase whose goods are offered. Left out, they are the supplier's latest. */
  purchaseId?: string;
  header: ReactNode;
}

/** Inside a list whose first rows are the lines, brings each new one into view. */
function NewLineInView({ count }: { count: number }) {
  const list = useFlashListContext();
  const shown = useRef(count);
  useEffect(() => {
    if (count > shown.current) void list?.getRef()?.scrollToIndex({ index: count - 1, viewPosition: 0.6 });
    shown.current = count;
  }, [count, list]);
  return null;
}

/** The lines so far, then what is likely to be added: the other sizes of a style, and what was bought before. */
export function GoodsList({ editing: { form, finder, familyId, ask }, purchaseId, header }: Props) {
  const { t } = useTranslation();
  const bought = useRead('goodsBought', form.partyId, purchaseId).data ?? [];
  const sizes = useRead('familyMembers', familyId ?? SKIP).data ?? [];
  const listed = new Set(form.lines.map((line) => line.productId));
  const items: (GoodsLine | Product | 'open')[] = [
    ...form.lines,
    ...byId([...sizes, ...bought].filter(({ id, tracked }) => tracked && !listed.has(id))).values(),
    'open',
  ];
  return (
    <PagedList
      list={{ items }}
      header={
        <>
          {header}
          <NewLineInView count={form.lines.length} />
        </>
      }
      keyOf={(item) => (item === 'open' ? item : 'key' in item ? String(item.key) : item.id)}
      renderItem={(item) =>
        item === 'open' ? (
          <ListRow
            icon="plus-circle-outline"
            title={t('sell.openAmount')}
            subtitle={t('purchase.openHint')}
            onPress={() => ask(OPEN_GOODS)}
          />
        ) : 'key' in item ? (
          <GoodsRow line={item} onPress={() => ask(item)} />
        ) : (
          <OfferRow product={item} onPress={() => finder.choose(item)} />
        )
      }
    />
  );
}

export function Matches({ finder }: { finder: Finder }) {
  const { t } = useTranslation();
  const list = useList('pickProducts', { text: finder.search, trackedOnly: true });
  return (
    <>
      <PagedList
        list={list}
        renderItem={(product) => <OfferRow product={product} onPress={() => finder.choose(product)} />}
        empty={<Empty title={t('purchase.noMatch')} />}
      />
      <Button kind="text" icon="plus" label={t('finder.newProduct')} onPress={() => finder.create()} />
    </>
  );
}
