import { Button } from '@/components/atom/Button/Button';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { useTranslation } from '@/lib/i18n';
import { useRead, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { sumOf } from '@/src/rules/collections';
import { hasRealStock, stockValue } from '@/src/rules/stock';
import { FamilyGrid } from './FamilyGrid';

export function FamilyPage() {
  const { t } = useTranslation();
  const nav = useNav();
  const { money, moneyRange, qty } = useFormat();
  const { id } = useParams('FamilyPage');
  const facts = useRead('familyFacts', id);
  const archiving = useWrite('setFamilyArchived', { saved: true });
  if (!facts.data) return <WaitingPage title={t('stock.page.title')} onBack={nav.goBack} query={facts} />;

  const { product, members } = facts.data;
  const active = members.filter(({ archived }) => !archived);
  const counted = members.filter(hasRealStock);
  const prices = (active.length > 0 ? active : members).map(({ salePrice }) => salePrice);
  const inStock = qty(
    sumOf(counted, ({ quantity }) => quantity),
    product.unit,
  );
  const value = sumOf(counted, stockValue);
  const edit = () => nav.navigate('ProductEditor', { familyId: id });

  return (
    <Page
      title={(product.family ?? product).name}
      onBack={nav.goBack}
      actions={
        active.length > 0 && <IconButton icon="pencil-outline" label={t('stock.page.edit')} onPress={edit} />
      }
    >
      {active.length > 0 && (
        <Panel>
          {counted.length > 0 && <ValueRow strong label={t('stock.page.inStock')} value={inStock} />}
          <FamilyGrid members={active} onPick={(member) => nav.push('ProductPage', { id: member.id })} />
          <Button kind="tonal" icon="plus" label={t('stock.family.addMore')} onPress={edit} />
          {product.tracked && (
            <Button
              kind="secondary"
              label={t('stock.family.count')}
              onPress={() => nav.navigate('StockCount', { familyId: id })}
            />
          )}
        </Panel>
      )}
      <Panel>
        <ValueRow
          label={t('stock.editor.salePrice')}
          value={moneyRange(Math.min(...prices), Math.max(...prices))}
        />
        {value > 0 && <ValueRow label={t('stock.value')} value={money(value)} />}
        {product.category ? <ValueRow label={t('stock.editor.category')} value={product.category} /> : null}
      </Panel>
      <Notice text={archiving.error} />
      {active.length < members.length && (
        <Button
          kind="secondary"
          label={t('stock.family.restore', { total: members.length - active.length })}
          busy={archiving.pending}
          onPress={() => archiving.run(id, false)}
        />
      )}
    </Page>
  );
}
