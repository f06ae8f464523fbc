import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import type { ListedProduct } from '@/src/types/products';
import { CategoryChips } from '../CategoryChips';
import { LastPriceChange } from './LastPriceChange';
import { NewPrices } from './NewPrices';
import { BLANK_RULE } from './RuleInputs';
import { useTicks } from './useTicks';

/** First which products, then by how much. */
export function PriceChange() {
  const { t } = useTranslation();
  const nav = useNav();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const [lastRule, setLastRule] = useState(BLANK_RULE);
  const [pricing, setPricing] = useState(false);
  const ticks = useTicks();
  const list = useList('listProducts', { text, category, byFamily: true });
  const total = ticks.products.length;
  const release = useLeaveGuard(total > 0);

  const header = (
    <>
      <LastPriceChange onTakenBack={ticks.clear} />
      <View style={layout.columns}>
        <Button
          grow
          kind="secondary"
          label={t(text || category ? 'stock.prices.selectThese' : 'stock.prices.selectAll')}
          onPress={() => ticks.tickAll({ text, category })}
        />
        <Button
          grow
          kind="secondary"
          label={t('stock.prices.selectNone')}
          disabled={total === 0}
          onPress={ticks.clear}
        />
      </View>
    </>
  );

  return (
    <Page
      title={t('stock.prices.title')}
      onBack={nav.goBack}
      scroll={false}
      controls={
        <>
          <SearchBox label={t('stock.search')} value={text} onChangeText={setText} />
          <CategoryChips value={category} onChange={setCategory} />
        </>
      }
      footer={
        <Button
          label={total > 0 ? t('stock.prices.next', { total }) : t('stock.prices.tickFirst')}
          disabled={total === 0}
          onPress={() => setPricing(true)}
        />
      }
    >
      <PagedList
        key={[category, text === ''].join()}
        list={list}
        header={header}
        empty={<Empty title={t('stock.noMatch')} hint={t('stock.noMatchHint')} />}
        renderItem={(item) => (
          <TickRow item={item} ticked={ticks.inRow(item).length} onPress={() => ticks.flip(item)} />
        )}
      />
      {pricing && (
        <NewPrices
          products={ticks.products}
          initial={lastRule}
          onClose={(rule) => {
            setLastRule(rule);
            setPricing(false);
          }}
          onSaved={() => {
            setPricing(false);
            release();
            nav.goBack();
          }}
        />
      )}
    </Page>
  );
}

function TickRow({ item, ticked, onPress }: { item: ListedProduct; ticked: number; onPress: () => void }) {
  const { t } = useTranslation();
  const { money, moneyRange } = useFormat();
  const { group } = item;
  const share = group ? ` ${ticked}/${group.members}` : '';
  return (
    <ListRow
      icon={ticked > 0 ? 'checkbox-marked' : 'checkbox-blank-outline'}
      title={(item.family ?? item).name}
      value={group ? moneyRange(group.lowestPrice, group.highestPrice) : money(item.salePrice)}
      caption={ticked > 0 ? t('stock.prices.ticked') + share : null}
      onPress={onPress}
    />
  );
}
