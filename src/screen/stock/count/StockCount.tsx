import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { SKIP, useList, useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFinder } from '@/src/hooks/useFinder';
import { useUnfinished } from '@/src/hooks/useUnfinished';
import {
  shelfCount,
  withEntry,
  withTyped,
  type ShelfCount,
  type TypedQuantity,
} from '@/src/rules/shelfCount';
import { FinderBox } from '@/src/screen/finder/FinderBox';
import { FinderNotes } from '@/src/screen/finder/FinderNotes';
import type { Product } from '@/src/types/products';
import { CategoryChips } from '../CategoryChips';
import { CountReview } from './CountReview';
import { CountRow } from './CountRow';

export function StockCount() {
  const { t } = useTranslation();
  const nav = useNav();
  const { kept, keep } = useUnfinished('count', shelfCount);
  if (kept.data === undefined)
    return <WaitingPage title={t('stock.count.title')} onBack={nav.goBack} query={kept} />;
  return <Counting kept={kept.data} keep={keep} />;
}

/** The products to count: those of a search, or else of the family or the category that is chosen. */
function useShelf(search: string) {
  const [familyId, setFamilyId] = useState(useParams('StockCount')?.familyId);
  const [category, setCategory] = useState<string | null>(null);
  const members = useRead('familyMembers', (!search && familyId) || SKIP).data;
  const found = useList(search ? 'pickProducts' : 'listProducts', {
    text: search,
    category,
    trackedOnly: true,
  });
  return {
    list: members ? { items: members.filter(({ tracked }) => tracked) } : found,
    familyName: members?.[0]?.family?.name,
    category,
    choose(name: string | null) {
      setFamilyId(undefined);
      setCategory(name);
    },
  };
}

function Counting({ kept, keep }: { kept: ShelfCount | null; keep: (count: ShelfCount | null) => void }) {
  const { t } = useTranslation();
  const nav = useNav();
  const { newId } = useDevice();
  const [store] = useState(() => createStore<ShelfCount>(() => kept ?? { id: newId(), entries: [] }));
  const count = useStore(store);
  const [asking, setAsking] = useState<Product | 'review' | 'discard' | null>(null);
  const finder = useFinder({ stockFollows: true, onPick: ({ product }) => setAsking(product) });
  const shelf = useShelf(finder.search);
  const entries = new Map(count.entries.map((entry) => [entry.productId, entry]));
  const total = entries.size;
  const close = () => setAsking(null);

  function change(next: (present: ShelfCount) => ShelfCount) {
    store.setState(next);
    keep(store.getState());
  }

  const rowProps = (product: Product) => ({
    product,
    entry: entries.get(product.id),
    onScan: (code: string) => finder.enter(code, code),
    onChange: (typed: TypedQuantity) => change((present) => withTyped(present, product, typed)),
    // Typing it again would count it anew, and undo the sales made since.
    onUndo: () => change((present) => withEntry(present, product.id, entries.get(product.id))),
  });

  function finish() {
    keep(null);
    close();
    nav.goBack();
  }

  const controls = (
    <>
      <FinderBox finder={finder} />
      <FinderNotes finder={finder} />
      {!finder.search && (
        <CategoryChips value={shelf.category} onChange={shelf.choose}>
          {shelf.familyName ? (
            <Chip selected icon="close" label={shelf.familyName} onPress={() => shelf.choose(null)} />
          ) : null}
        </CategoryChips>
      )}
    </>
  );

  return (
    <Page
      title={t('stock.count.title')}
      onBack={nav.goBack}
      scroll={false}
      actions={
        total > 0 && (
          <IconButton
            icon="trash-can-outline"
            label={t('stock.count.discard')}
            onPress={() => setAsking('discard')}
          />
        )
      }
      controls={controls}
      footer={
        <Button
          label={t('stock.count.review', { total })}
          disabled={total === 0}
          onPress={() => setAsking('review')}
        />
      }
    >
      <PagedList
        key={[shelf.category, finder.search === ''].join()}
        list={shelf.list}
        header={
          <Text variant="caption">
            {t(kept?.entries.length ? 'stock.count.resumed' : 'stock.count.hint')}
          </Text>
        }
        empty={<Empty title={t('stock.count.empty')} hint={t('stock.count.emptyHint')} />}
        // A recycled field would keep the focus while it became another product's.
        renderItem={(product) => <CountRow key={product.id} {...rowProps(product)} />}
      />
      {asking && typeof asking === 'object' && (
        <Sheet key={asking.id} visible title={asking.name} onClose={close}>
          {asking.tracked ? (
            <CountRow alone {...rowProps(asking)} onSubmitEditing={close} />
          ) : (
            <Text tone="muted">{t('problems.productUntracked')}</Text>
          )}
          <Button label={t('stock.count.next')} onPress={close} />
        </Sheet>
      )}
      {asking === 'review' && (
        <CountReview count={count} onRecount={setAsking} onSaved={finish} onClose={close} />
      )}
      <ConfirmDialog
        danger
        visible={asking === 'discard'}
        title={t('stock.count.discardTitle')}
        message={t('stock.count.discardBody', { total })}
        confirmLabel={t('stock.count.discard')}
        onConfirm={finish}
        onCancel={close}
      />
    </Page>
  );
}
