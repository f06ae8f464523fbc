import { Panel } from '@/components/atom/Panel/Panel';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { useTranslation } from '@/lib/i18n';
import { lineDetail } from '@/src/documents/recordWords';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { Party } from '@/src/types/parties';

export function UsualSheet({ party, onClose }: { party: Party; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const query = useRead('usualProducts', party.id);
  return (
    <Sheet visible title={t(`ledger.${party.type}.usual`)} onClose={onClose}>
      <Loaded query={query}>
        {(products) => (
          <Panel flush>
            {products.length === 0 && <Empty title={t('ledger.noMovement')} />}
            {products.map(({ productId, last }) => (
              <ListRow
                chevron
                key={productId}
                title={last.name}
                subtitle={t('ledger.page.lastTime', { detail: lineDetail(last, format) })}
                onPress={() => nav.navigate('ProductPage', { id: productId })}
              />
            ))}
          </Panel>
        )}
      </Loaded>
    </Sheet>
  );
}
