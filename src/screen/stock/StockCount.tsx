import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useList, useRepository, useWrite } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { toast } from '@/src/store/toast';
import type { Product, Quantity } from '@/src/types/records';
import { CategoryChips } from './CategoryChips';
import { CountRow } from './CountRow';
import { readCount } from './shelfCount';
import { useStockWords } from './useStockWords';

export function StockCount() {
  const { t } = useTranslation();
  const nav = useNav();
  const { language } = useFormat();
  const repository = useRepository();
  const saving = useWrite('adjustStock');
  const [id] = useState(useDevice().newId);
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const [entries, setEntries] = useState(new Map<string, { product: Product; typed: string }>());
  const [scanned, setScanned] = useState<Product | null>(null);
  const [scansDone, setScansDone] = useState(0);
  const [reviewing, setReviewing] = useState(false);
  const list = useList('listProducts', { text, category, trackedOnly: true });

  const filled = [...entries.values()]
    .filter(({ typed }) => typed.trim() !== '')
    .map(({ product, typed }) => ({ product, quantity: readCount(product, typed, language).data }));
  const unreadable = filled.find(({ quantity }) => quantity === undefined)?.product;
  const counts = filled.flatMap(({ product, quantity }) =>
    quantity === undefined ? [] : { product, quantity },
  );
  const release = useLeaveGuard(filled.length > 0);

  async function find(code: string) {
    const product = (await repository.scan(code).catch(() => null))?.product;
    if (product?.tracked) setScanned(product);
    else toast(t('stock.count.unknownCode', { code }));
  }

  function finishScan() {
    setScanned(null);
    setScansDone(scansDone + 1);
  }

  async function save() {
    const lines = counts.map(({ product, quantity }) => ({ productId: product.id, quantity }));
    if (!(await saving.run({ id, reason: 'count', lines }))) return;
    toast(t('stock.count.saved'));
    release();
    nav.goBack();
  }

  function review() {
    if (!unreadable) return setReviewing(true);
    setScanned(unreadable);
  }

  const header = (
    <>
      <Text variant="second">{t('stock.count.hint')}</Text>
      {/* A new key hands the focus back for the next scan. */}
      <SearchBox
        key={scansDone}
        autoFocus={scansDone > 0}
        label={t('stock.count.search')}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setScanned(null);
        }}
        onSubmit={find}
      />
      {scanned ? (
        <Button kind="text" label={t('stock.showAll')} onPress={() => setScanned(null)} />
      ) : (
        <CategoryChips value={category} onChange={setCategory} />
      )}
    </>
  );

  return (
    <Page
      title={t('stock.count.title')}
      onBack={nav.goBack}
      scroll={false}
      footer={
        <Button
          label={t('stock.count.review', { total: filled.length })}
          disabled={filled.length === 0}
          onPress={review}
        />
      }
    >
      <PagedList
        list={scanned ? { items: [scanned] } : list}
        header={header}
        empty={<Empty title={t('stock.count.empty')} hint={t('stock.count.emptyHint')} />}
        renderItem={(product) => (
          <CountRow
            key={product === scanned ? 'scanned' : product.id}
            product={product}
            typed={entries.get(product.id)?.typed ?? ''}
            onChange={(typed) => setEntries((old) => new Map(old).set(product.id, { product, typed }))}
            onDone={scanned ? finishScan : undefined}
          />
        )}
      />
      <Sheet
        visible={reviewing}
        title={t('stock.count.differences')}
        onClose={() => setReviewing(false)}
        scroll={false}
        footer={
          <>
            <Notice text={saving.error} />
            <Button label={t('stock.count.save')} busy={saving.pending} onPress={save} />
          </>
        }
      >
        <Differences counts={counts} />
      </Sheet>
    </Page>
  );
}

function Differences({ counts }: { counts: { product: Product; quantity: Quantity }[] }) {
  const { t } = useTranslation();
  const { qty } = useFormat();
  const words = useStockWords();
  return (
    <PagedList
      list={{ items: counts.filter(({ product, quantity }) => quantity !== product.quantity) }}
      keyOf={({ product }) => product.id}
      empty={<Empty icon="check" title={t('stock.count.allMatch')} />}
      renderItem={({ product, quantity }) => (
        <ListRow
          title={product.name}
          subtitle={t('stock.count.expected', { qty: qty(product.quantity, product.unit) })}
          value={qty(quantity, product.unit)}
          badge={words.change(quantity - product.quantity, product.unit)}
        />
      )}
    />
  );
}
