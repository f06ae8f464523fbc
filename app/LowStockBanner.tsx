import { useEffect, useState, type ReactNode } from 'react';
import { Notice } from '@/components/molecules/Notice/Notice';
import { BannerContext } from '@/components/molecules/ToastSlot/ToastSlot';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useCarts } from '@/src/store/cart';

/**
 * Shown at launch in the toast's place, until it is closed, the tab is left or a sale needs the room. Products that
 * run low later reach only the badge.
 */
export function LowStockBanner({ children }: { children: ReactNode }) {
  const navigation = useNav();
  const [open, setOpen] = useState(true);
  useEffect(() => navigation.addListener('blur', () => setOpen(false)), [navigation]);
  useEffect(() => {
    if (!open) return;
    return useCarts.subscribe(({ open: cart }, { open: before }) => {
      if (cart.id === before.id && cart.lines !== before.lines) setOpen(false);
    });
  }, [open]);
  return (
    <BannerContext value={open && <LowStock onClose={() => setOpen(false)} />}>{children}</BannerContext>
  );
}

function LowStock({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const low = useRead('stockSummary').data?.low;
  useEffect(() => {
    if (low === 0) onClose();
  }, [low, onClose]);
  return (
    <Notice
      text={low ? t('shell.lowStock', { total: low }) : null}
      action={{
        label: t('shell.showLow'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Stock', params: { lowOnly: true } }),
      }}
      onClose={onClose}
    />
  );
}
