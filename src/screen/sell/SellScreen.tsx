import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { ToastSlot } from '@/components/molecules/ToastSlot/ToastSlot';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { layout, size } from '@/lib/theme';
import { useStoredCarts } from '@/src/hooks/useStoredCarts';
import { LineSheet, OPEN_LINE, type EditedLine } from './LineSheet';
import { ParkedCarts } from './ParkedCarts';
import { Shelf } from './Shelf';
import { Till } from './Till';

export function SellScreen() {
  const { t } = useTranslation();
  const restored = useStoredCarts();
  const wide = useWindowDimensions().width >= size.wide;
  const [edited, setEdited] = useState<EditedLine | null>(null);

  const actions = (
    <>
      <ParkedCarts />
      <Button
        kind="text"
        label={t('sell.openAmount')}
        style={layout.shrink}
        onPress={() => setEdited(OPEN_LINE)}
      />
    </>
  );

  return (
    <Page title={t('sell.title')} actions={restored && actions} scroll={false} wide placesToast>
      <View style={[layout.fill, { flexDirection: wide ? 'row' : 'column' }]}>
        <View style={layout.fill}>
          {/* Mounted at once, so that its products are read before the tab bar counts the whole catalogue. */}
          <Shelf onEdit={setEdited} />
          <ToastSlot />
        </View>
        {restored && <Till wide={wide} onEdit={setEdited} />}
      </View>
      {edited && <LineSheet line={edited} onClose={() => setEdited(null)} />}
    </Page>
  );
}
