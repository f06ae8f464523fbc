import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useList, useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { ONE, isWeighed } from '@/src/rules/money';
import { codeToKeep } from '@/src/rules/scan';
import type { Product } from '@/src/types/products';

interface Props {
  code: string;
  onAdded: (product: Product) => void;
  onClose: () => void;
}

/** Finds the product that an unknown code belongs to, and gives it that code. */
export function CodeOwnerSheet({ code, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const { money, qty, packs } = useFormat();
  const [text, setText] = useState('');
  const [packed, setPacked] = useState<Product | null>(null);
  const list = useList('pickProducts', { text });
  const save = useWrite('addCode', { saved: ({ name }) => t('finder.codeAdded', { name }) });

  async function add({ id, unit }: Product, ofPack: boolean) {
    setPacked(null);
    const saved = await save.run(id, codeToKeep(code, isWeighed(unit) && !ofPack), { ofPack });
    if (!saved) return;
    onClose();
    onAdded(saved.value);
  }

  return (
    <Sheet visible title={t('finder.whose', { code })} scroll={false} onClose={onClose}>
      <View style={layout.controls}>
        <SearchBox value={text} onChangeText={setText} autoFocus />
        <Notice text={save.error} />
      </View>
      <PagedList
        list={list}
        renderItem={(product) => (
          <ListRow
            title={product.name}
            value={money(product.salePrice)}
            onPress={() => (product.pack?.code === null ? setPacked(product) : void add(product, false))}
          />
        )}
        empty={<Empty title={t('finder.noMatch')} />}
      />
      {packed?.pack && (
        <Sheet visible title={t('finder.onWhat')} onClose={() => setPacked(null)}>
          <Button kind="secondary" label={qty(ONE, packed.unit)} onPress={() => void add(packed, false)} />
          <Button
            kind="secondary"
            label={`${packs(packed.pack.size, packed.pack.size, packed.unit)} (${qty(packed.pack.size, packed.unit)})`}
            onPress={() => void add(packed, true)}
          />
        </Sheet>
      )}
    </Sheet>
  );
}
