import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { ToolMenu } from '@/components/organisms/ToolMenu/ToolMenu';
import type { IconName } from '@/components/ui/Icon/Icon';
import { useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums, isPlain, itemCount } from '@/src/rules/cart';
import { useCarts } from '@/src/store/cart';
import { showSheet } from '@/src/store/till';
import type { Cart } from '@/src/types/drafts';

type Tool = 'name' | 'split' | 'day';

const ICONS: Record<Tool, IconName> = {
  name: 'table-chair',
  split: 'call-split',
  day: 'calendar-blank-outline',
};

/** Discount and Park, with the rest behind ⋮. While tables are open, the next step for one has a chip too. */
export function CartTools({ cart }: { cart: Cart }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { park } = useCartActions();
  const isTab = cart.name !== undefined;
  const otherTabs = useCarts(({ parked }) => parked.some(({ name }) => name !== undefined));
  const applies = { name: isPlain(cart), split: isPlain(cart) && itemCount(cart) > 1, day: !cart.exchange };
  const tools = (['name', 'split', 'day'] as const).filter((tool) => applies[tool]);
  const next = tools.find((tool) => (isTab ? tool === 'split' : otherTabs && tool === 'name'));
  const wordFor = (tool: Tool) => (tool === 'name' && isTab ? 'rename' : tool);
  const titleOf = (tool: Tool) => t(`sell.${wordFor(tool)}`);

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <Chip
          label={t('sell.discount') + (cart.discount ? ` ${money(-cartSums(cart).discount)}` : '')}
          selected={cart.discount !== null}
          onPress={() => showSheet({ is: 'part', part: 'discount' })}
        />
        <Chip label={t('sell.park')} onPress={park} />
        {next && <Chip label={titleOf(next)} onPress={() => showSheet({ is: next })} />}
      </View>
      {tools.length > 0 && (
        <ToolMenu
          title={t('sell.tools')}
          tools={tools.map((is) => [
            ICONS[is],
            titleOf(is),
            t(`sell.toolHints.${wordFor(is)}`),
            () => showSheet({ is }),
          ])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.md },
  chips: { ...layout.wrap, flex: 1, columnGap: space.xs },
});
