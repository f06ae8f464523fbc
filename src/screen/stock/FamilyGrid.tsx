import { SizeGrid } from '@/components/organisms/SizeGrid/SizeGrid';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { radius, size, space, themedStyles } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { distinct } from '@/src/rules/collections';
import { gridPlace } from '@/src/rules/family';
import { hasRealStock } from '@/src/rules/stock';
import type { Product } from '@/src/types/products';
import type { Money, Quantity } from '@/src/types/records';

interface Props {
  /** As `familyMembers` gives them. */
  members: Product[];
  onPick: (member: Product) => void;
  /** Left out, it is the sale price. Prices show only if they differ. */
  priceOf?: (member: Product) => Money;
  inCart?: (member: Product) => Quantity;
}

const salePriceOf = ({ salePrice }: Product) => salePrice;

/** A style's sizes by colour, each with its stock. */
export function FamilyGrid({ members, onPick, priceOf = salePriceOf, inCart }: Props) {
  const styles = useStyles();
  const { money, qty } = useFormat();
  const pricesDiffer = distinct(members.map(priceOf)).length > 1;

  function renderCell(member: Product) {
    const real = hasRealStock(member);
    const soldOut = real && member.quantity <= 0;
    const taken = inCart?.(member) ?? 0;
    const price = pricesDiffer && money(priceOf(member));
    return (
      <Tap
        aria-label={[member.name, real && qty(member.quantity, member.unit), price]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPick(member)}
        style={[styles.cell, soldOut && styles.soldOut, taken > 0 && styles.taken]}
      >
        <Text variant="name" align="center">
          {gridPlace(member.family).label ?? member.name}
        </Text>
        {member.tracked && (
          <Text variant="caption" tone={soldOut ? 'red' : 'muted'}>
            {real ? qty(member.quantity) : '–'}
          </Text>
        )}
        {price && (
          <Text variant="caption" tone="accent">
            {price}
          </Text>
        )}
        {taken > 0 && <Text variant="label" tone="accent">{`×${qty(taken)}`}</Text>}
      </Tap>
    );
  }

  return (
    <SizeGrid
      cells={members}
      colourOf={({ family }) => gridPlace(family).row}
      keyOf={({ id }) => id}
      renderCell={renderCell}
    />
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  cell: {
    flexGrow: 1,
    minHeight: size.pay,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  soldOut: { backgroundColor: tones.red.tint, borderColor: tones.red.tint },
  taken: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
