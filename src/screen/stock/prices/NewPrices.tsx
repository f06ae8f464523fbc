import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { dotted } from '@/src/documents/recordWords';
import { useWrite } from '@/src/hooks/data';
import { useNewId } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { groupBy } from '@/src/rules/collections';
import { isBelowCost, pricesOf, repriced, type Prices } from '@/src/rules/repricing';
import type { Product } from '@/src/types/products';
import { RuleInputs, readRule, type TypedRule } from './RuleInputs';

interface Props {
  products: Product[];
  initial: TypedRule;
  /** Gets what was typed, so that it is still there after ticking more. */
  onClose: (typed: TypedRule) => void;
  onSaved: () => void;
}

interface Preview {
  product: Product;
  prices: Prices;
}

interface Row extends Preview {
  /** How many sizes it stands for. */
  members?: number;
}

const changes = ({ product, prices }: Preview) => prices.sale !== product.salePrice;
const belowCost = ({ product, prices }: Preview) => isBelowCost(product, prices);

/** A style takes one row if all of its sizes would read the same. */
function byStyle(items: Preview[]): Row[] {
  const reading = (item: Preview) => JSON.stringify([item.product.salePrice, item.prices, belowCost(item)]);
  const styles = groupBy(items, ({ product }) => (product.family ?? product).id);
  return [...styles.values()].flatMap((sizes) =>
    sizes.length === 1 || groupBy(sizes, reading).size > 1
      ? sizes
      : sizes.slice(0, 1).map((first) => ({ ...first, members: sizes.length })),
  );
}

export function NewPrices({ products, initial, onClose, onSaved }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const id = useNewId();
  const [typed, setTyped] = useState(initial);
  const change = (part: Partial<TypedRule>) => setTyped((old) => ({ ...old, ...part }));

  const { rule } = readRule(typed, language);
  const items = products.map((product) => ({
    product,
    prices: rule ? repriced(product, rule) : pricesOf(product),
  }));
  const changed = items.filter(changes);
  const total = changed.length;
  const losing = changed.filter(belowCost).length;
  const saving = useWrite('savePriceChange', { hurry: true, saved: t('stock.prices.saved', { total }) });

  async function apply() {
    const wanted = changed.map(({ product, prices }) => ({ id: product.id, prices }));
    if (rule && (await saving.run({ id, rule, products: wanted }))) onSaved();
  }

  const header = (
    <>
      <RuleInputs typed={typed} onChange={change} />
      {items.some(({ prices }) => prices.wholesale !== null || prices.pack !== null) && (
        <SwitchRow
          label={t('stock.prices.othersToo')}
          value={typed.othersToo}
          onChange={(othersToo) => change({ othersToo })}
        />
      )}
    </>
  );

  const footer = (
    <>
      <Notice
        quiet
        tone="amber"
        text={losing > 0 ? t('stock.prices.someBelowCost', { total: losing }) : null}
      />
      <Notice text={saving.error} />
      <Button
        label={t('stock.prices.apply', { total })}
        disabled={total === 0}
        busy={saving.pending}
        onPress={apply}
      />
    </>
  );

  return (
    <Sheet
      visible
      scroll={false}
      title={t('stock.prices.newPrices')}
      onClose={() => onClose(typed)}
      footer={footer}
    >
      <PagedList
        list={{ items: byStyle(items) }}
        keyOf={({ product }) => product.id}
        header={header}
        renderItem={(item) => <PreviewRow {...item} needsCost={rule?.by === 'margin'} />}
      />
    </Sheet>
  );
}

function PreviewRow({ needsCost, members = 1, ...preview }: Row & { needsCost: boolean }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { product, prices } = preview;
  const stays = t(needsCost && !product.costPrice ? 'stock.prices.needsCost' : 'stock.prices.stays');
  return (
    <ListRow
      title={((members > 1 && product.family) || product).name}
      subtitle={dotted(
        members > 1 && t('stock.family.members', { total: members }),
        prices.wholesale !== null && `${t('stock.editor.wholesalePrice')} ${money(prices.wholesale)}`,
        prices.pack !== null && `${t('stock.editor.packPrice')} ${money(prices.pack)}`,
      )}
      value={money(prices.sale)}
      valueTone={changes(preview) ? 'accent' : 'muted'}
      caption={changes(preview) ? t('stock.prices.was', { price: money(product.salePrice) }) : stays}
      badge={belowCost(preview) ? { label: t('stock.prices.belowCost'), tone: 'amber' } : null}
    />
  );
}
