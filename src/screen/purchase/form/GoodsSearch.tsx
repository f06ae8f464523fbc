import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { problemText, useTranslation } from '@/lib/i18n';
import { useList, useRepository } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { Product } from '@/src/types/records';

const MOST_MATCHES = 8;

interface Props {
  onPick: (product: Product) => void;
}

export function GoodsSearch({ onPick }: Props) {
  const { t } = useTranslation();
  const repository = useRepository();
  const nav = useNav();
  const [text, setText] = useState('');
  const [miss, setMiss] = useState<{ text: string; code?: string } | null>(null);

  function pick(product: Product) {
    setText('');
    setMiss(product.tracked ? null : { text: `${problemText('productUntracked')} (${product.name})` });
    if (product.tracked) onPick(product);
  }

  /** Enter takes the product with that code, or failing that the only one that the words find. */
  async function submit(entered: string) {
    const scanned = (await repository.scan(entered))?.product;
    const found = scanned
      ? [scanned]
      : (await repository.listProducts({ text: entered, trackedOnly: true })).items;
    if (found.length > 1) setText(entered);
    else if (found[0]) pick(found[0]);
    else setMiss({ text: t('purchase.unknownCode', { code: entered }), code: entered });
  }

  return (
    <>
      <SearchBox
        label={t('purchase.search')}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setMiss(null);
        }}
        onSubmit={(entered) => submit(entered).catch(() => setMiss({ text: t('kit.loadFailed') }))}
      />
      <Notice tone="amber" text={miss?.text} />
      {miss?.code ? (
        <Button
          kind="secondary"
          label={t('purchase.newProduct')}
          onPress={() => {
            setMiss(null);
            nav.navigate('ProductEditor', { code: miss.code });
          }}
        />
      ) : null}
      {text.trim() !== '' && <Matches text={text} onPick={pick} />}
    </>
  );
}

function Matches({ text, onPick }: Props & { text: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { items, isPending, error } = useList('listProducts', { text, trackedOnly: true });
  if (error) return <Notice text={t('kit.loadFailed')} />;
  if (isPending) return null;
  return (
    <Panel flush>
      {items.slice(0, MOST_MATCHES).map((product) => (
        <ListRow
          key={product.id}
          icon="plus-circle-outline"
          title={product.name}
          subtitle={t('purchase.inStock', { quantity: format.qty(product.quantity, product.unit) })}
          onPress={() => onPick(product)}
        />
      ))}
      {items.length === 0 && (
        <Empty
          title={t('purchase.noMatch')}
          action={{ label: t('purchase.newProduct'), onPress: () => nav.navigate('ProductEditor') }}
        />
      )}
    </Panel>
  );
}
