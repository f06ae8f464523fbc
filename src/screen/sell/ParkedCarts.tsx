import { useState } from 'react';
import { Chip } from '@/components/atom/Chip/Chip';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { goodsNamed } from '@/src/documents/recordWords';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { itemCount } from '@/src/rules/cart';
import { distinct } from '@/src/rules/collections';
import { saleTotals } from '@/src/rules/sale';
import { switchCart, useCartStore } from '@/src/store/cart';

export function ParkedCarts() {
  const { t } = useTranslation();
  const format = useFormat();
  const parked = useCartStore((state) => state.parked);
  const customers = useRead('getParties', distinct(parked.map((cart) => cart.partyId))).data;
  const [listing, setListing] = useState(false);
  if (parked.length === 0) return null;

  return (
    <>
      <Chip
        icon="pause"
        label={t('sell.parkedChip')}
        count={parked.length}
        onPress={() => setListing(true)}
      />
      <Sheet visible={listing} title={t('sell.parked')} onClose={() => setListing(false)}>
        <Panel flush>
          {parked.map((cart) => (
            <ListRow
              key={cart.id}
              title={
                customers?.find(({ id }) => id === cart.partyId)?.name ??
                t('sell.cartCount', { n: itemCount(cart) })
              }
              subtitle={goodsNamed(cart.lines, { t, format })}
              value={format.money(saleTotals(cart.lines, cart.discount).total)}
              valueTone="accent"
              chevron
              onPress={() => {
                setListing(false);
                switchCart(cart);
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}
