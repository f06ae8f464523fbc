import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { dotted, recordMoment, recordTitle, voidBadge } from '@/src/documents/recordWords';
import { useList, useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { isVoidable } from '@/src/rules/kinds';
import type { Product } from '@/src/types/products';
import type { NamedRecord, Quantity } from '@/src/types/records';
import { ProductOverview } from './ProductOverview';
import { useStockWords } from './useStockWords';

export function ProductPage() {
  const { t } = useTranslation();
  const nav = useNav();
  const { id } = useParams('ProductPage');
  const facts = useRead('productFacts', id);
  const movements = useList('listMovements', id);

  const actions = facts.data && (
    <>
      {!facts.data.product.family && (
        <IconButton
          icon="content-copy"
          label={t('stock.page.duplicate')}
          onPress={() => nav.navigate('ProductEditor', { copyOf: id })}
        />
      )}
      <IconButton
        icon="pencil-outline"
        label={t('stock.page.edit')}
        onPress={() => nav.navigate('ProductEditor', { id })}
      />
    </>
  );

  return (
    <Page
      title={facts.data?.product.name ?? t('stock.page.title')}
      onBack={nav.goBack}
      actions={actions}
      scroll={false}
    >
      <Loaded query={facts}>
        {({ product }) => (
          <PagedList
            list={movements}
            keyOf={({ record }) => record.id}
            header={<ProductOverview product={product} />}
            empty={<Empty title={t('stock.page.noMovements')} hint={t('stock.page.noMovementsHint')} />}
            renderItem={(movement) => <MovementRow {...movement} product={product} />}
          />
        )}
      </Loaded>
    </Page>
  );
}

interface MovementProps {
  record: NamedRecord;
  delta: Quantity;
  after: Quantity;
  product: Product;
}

function MovementRow({ record, delta, after, product: { unit, counted } }: MovementProps) {
  const { t } = useTranslation();
  const nav = useNav();
  const format = useFormat();
  const change = useStockWords().change(delta, unit);
  const { kind, partyName, voidedAt, lines } = record;
  const opens = kind === 'void' ? record.parentId : isVoidable(record) && record.id;

  const cost = lines[0]?.unitCost ?? null;
  const figures =
    kind === 'cost'
      ? { value: cost === null ? t('stock.editor.unknown') : format.money(cost) }
      : !lines.some((line) => line.tracked)
        ? { value: format.qty(lines[0]?.qty ?? 0, unit) }
        : {
            value: change.label,
            valueTone: change.tone,
            caption: counted ? t('stock.page.after', { qty: format.qty(after) }) : null,
          };

  return (
    <ListRow
      {...figures}
      title={recordTitle(record, t)}
      subtitle={dotted(recordMoment(record, format), partyName)}
      struck={voidedAt !== null || record.replaced}
      badge={voidBadge(record, t)}
      onPress={opens ? () => nav.push('Record', { id: opens }) : undefined}
    />
  );
}
