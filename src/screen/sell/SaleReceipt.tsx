import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Icon } from '@/components/ui/Icon/Icon';
import { useAttention } from '@/components/ui/ScrollArea/useAttention';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { dotted } from '@/src/documents/recordWords';
import { useWrite } from '@/src/hooks/data';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useReceipt } from '@/src/hooks/useReceipt';
import { cartSums } from '@/src/rules/cart';
import { RecordDetails } from '@/src/screen/history/RecordDetails';
import { dismissReceipt, switchCart, type FinishedSale } from '@/src/store/cart';
import { useCartCustomer } from './CartCustomer';
import { ChangeDue } from './ChangeDue';

/** It covers no product and blocks no tap, so the next sale starts without closing it. */
export function SaleReceipt({ sale }: { sale: FinishedSale }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useFormat();
  const { share, shareText } = useReceipt();
  const [sheet, setSheet] = useState<'details' | 'undo' | null>(null);
  const { cart, number } = sale;
  const { due, change } = cartSums(cart);
  const saved = t(cart.corrects ? 'sell.corrected' : cart.exchange ? 'sell.exchanged' : 'sell.saved');
  const view = useAttention(`${saved}, ${money(due)}`);
  const close = () => setSheet(null);

  const title = t('sell.receipt', { number });
  const buttons = (
    <View style={layout.columns}>
      <Button grow kind="secondary" label={t('sell.share')} onPress={() => void share(cart.id)} />
      <Button label={t('sell.newSale')} onPress={dismissReceipt} />
    </View>
  );

  return (
    <View ref={view} style={styles.receipt}>
      <View style={layout.row}>
        <Tap
          aria-label={`${saved} ${money(due)} ${title}`}
          onPress={() => setSheet('details')}
          style={styles.summary}
        >
          <Icon name="check-circle" size={28} tone="green" />
          <View role="status" style={layout.fill}>
            <Text variant="label" tone="green">
              {saved}
            </Text>
            <View style={layout.wrap}>
              <Text variant="figure" tone="green">
                {money(due)}
              </Text>
              <Text variant="caption" tone="green" style={styles.link}>
                {title}
              </Text>
            </View>
          </View>
        </Tap>
        {!cart.corrects && <Button kind="text" label={t('sell.undo')} onPress={() => setSheet('undo')} />}
      </View>
      {change !== null && <ChangeDue amount={change} />}
      {cart.method === 'credit' && cart.partyId !== null && <NewBalance id={cart.partyId} />}
      {sheet !== 'details' && buttons}
      {sheet === 'details' && (
        <Sheet visible title={title} onClose={close} footer={buttons}>
          <RecordDetails id={cart.id} />
          <Button
            kind="secondary"
            icon="message-text-outline"
            label={t('history.shareText')}
            onPress={() => void shareText(cart.id)}
          />
        </Sheet>
      )}
      {sheet === 'undo' && <UndoQuestion sale={sale} onClose={close} />}
    </View>
  );
}

function NewBalance({ id }: { id: string }) {
  const { customer, owing } = useCartCustomer(id);
  return (
    <Text variant="name" style={{ paddingHorizontal: space.sm / 2 }}>
      {dotted(customer?.name, owing)}
    </Text>
  );
}

/** Voids the sale and puts its goods back in the cart. */
function UndoQuestion({ sale: { cart, number }, onClose }: { sale: FinishedSale; onClose: () => void }) {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const voiding = useWrite('voidRecord', { saved: t('sell.undone', { number }) });

  async function undo() {
    if (!(await voiding.run(cart.id))) return;
    switchCart({ ...cart, id: newId(), exchange: cart.exchange && { ...cart.exchange, id: newId() } });
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t('sell.undoTitle', { number })}
      message={t('sell.undoHint')}
      confirmLabel={t('sell.undoSale')}
      busy={voiding.pending}
      error={voiding.error}
      onConfirm={undo}
      onCancel={onClose}
    />
  );
}

const useStyles = themedStyles(({ tones }) => ({
  receipt: {
    minHeight: 154,
    justifyContent: 'space-between',
    marginTop: space.xs,
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: tones.green.tint,
  },
  summary: { ...layout.row, flex: 1, minHeight: size.touch },
  link: { textDecorationLine: 'underline' },
}));
