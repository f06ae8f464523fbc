import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { Panel } from '@/components/atom/Panel/Panel';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Field } from '@/components/molecules/Field/Field';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { optionalNumber } from '@/src/rules/fields';
import { changedPrice } from '@/src/rules/money';
import * as schemas from '@/src/rules/schemas';
import type { Money, Product } from '@/src/types/records';
import { CategoryChips } from './CategoryChips';
import { PriceQuestion } from './PriceQuestion';

const ROUNDING_STEPS: Money[] = [1, 25, 50, 1_00, 5_00];

/** Everything or nothing, less the products that were tapped. */
function useSelection() {
  const [{ all, tapped }, setSelection] = useState({ all: true, tapped: new Set<string>() });
  return {
    all,
    has: (id: string) => all !== tapped.has(id),
    flipAll: () => setSelection({ all: !all, tapped: new Set() }),
    flip(id: string) {
      const next = new Set(tapped);
      if (!next.delete(id)) next.add(id);
      setSelection({ all, tapped: next });
    },
  };
}

export function PriceChange() {
  const { t } = useTranslation();
  const nav = useNav();
  const { money, language } = useFormat();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const [direction, setDirection] = useState(1);
  const [typed, setTyped] = useState('');
  const [step, setStep] = useState<Money>(1);
  const [asking, setAsking] = useState(false);
  const selection = useSelection();
  const list = useList('listProducts', { text, category });
  const release = useLeaveGuard(typed !== '');

  const percent = optionalNumber('percent', schemas.percent, language).safeParse(typed);
  const priceOf = ({ id, salePrice }: Product) =>
    percent.data && selection.has(id) ? changedPrice(salePrice, direction * percent.data, step) : salePrice;

  function leave() {
    setAsking(false);
    release();
    nav.goBack();
  }

  const header = (
    <>
      <Panel>
        <Segments
          options={[
            { value: 1, label: t('stock.prices.raise') },
            { value: -1, label: t('stock.prices.lower') },
          ]}
          value={direction}
          onChange={setDirection}
        />
        <Field
          numeric
          label={t('stock.prices.percent')}
          placeholder={t('stock.prices.percentExample')}
          suffix="%"
          value={typed}
          onChangeText={setTyped}
          error={percent.error && problemText(percent.error.issues[0]?.message)}
        />
        <ChipRow label={t('stock.prices.rounding')}>
          {ROUNDING_STEPS.map((value) => (
            <Chip key={value} label={money(value)} selected={value === step} onPress={() => setStep(value)} />
          ))}
        </ChipRow>
      </Panel>
      <SearchBox label={t('stock.search')} value={text} onChangeText={setText} />
      <CategoryChips value={category} onChange={setCategory} />
      <View style={layout.row}>
        <Text variant="caption" style={layout.fill}>
          {t('stock.prices.hint')}
        </Text>
        <Button
          kind="text"
          label={t(selection.all ? 'stock.prices.selectNone' : 'stock.prices.selectAll')}
          onPress={selection.flipAll}
        />
      </View>
    </>
  );

  return (
    <Page
      title={t('stock.prices.title')}
      onBack={nav.goBack}
      scroll={false}
      footer={
        <Button label={t('stock.prices.apply')} disabled={!percent.data} onPress={() => setAsking(true)} />
      }
    >
      <PagedList
        list={list}
        header={header}
        empty={<Empty title={t('stock.noMatch')} hint={t('stock.noMatchHint')} />}
        renderItem={(product) => (
          <PriceRow
            product={product}
            price={priceOf(product)}
            chosen={selection.has(product.id)}
            onPress={() => selection.flip(product.id)}
          />
        )}
      />
      {asking && (
        <PriceQuestion
          filter={{ text, category }}
          priceOf={priceOf}
          onSaved={leave}
          onCancel={() => setAsking(false)}
        />
      )}
    </Page>
  );
}

interface RowProps {
  product: Product;
  price: Money;
  chosen: boolean;
  onPress: () => void;
}

function PriceRow({ product: { name, salePrice, costPrice }, price, chosen, onPress }: RowProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const changed = price !== salePrice;
  return (
    <ListRow
      icon={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
      title={name}
      subtitle={chosen ? null : t('stock.prices.leftOut')}
      value={money(price)}
      valueTone={changed ? 'accent' : 'muted'}
      caption={changed ? t('stock.prices.was', { price: money(salePrice) }) : null}
      badge={price < (costPrice ?? 0) ? { label: t('stock.prices.belowCost'), tone: 'amber' } : null}
      onPress={onPress}
    />
  );
}
