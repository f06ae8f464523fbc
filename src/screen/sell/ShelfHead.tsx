import { View } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import type { Finder } from '@/src/hooks/useFinder';
import { NO_PRODUCT } from '@/src/rules/sale';
import { FinderBox } from '@/src/screen/finder/FinderBox';
import { FinderNotes } from '@/src/screen/finder/FinderNotes';
import { useCarts } from '@/src/store/cart';
import { askAboutLine, useTill } from '@/src/store/till';
import type { LooseLine } from '@/src/types/drafts';

/** Up to this many products are all in sight, and have nothing to gain from a pin. */
const SCREENFUL = 9;

const OPEN_LINE: LooseLine = { ...NO_PRODUCT, familyId: null, name: '', typed: true, amount: null };

export function ShelfHead({ finder, hasCategories }: { finder: Finder; hasCategories: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const restored = useCarts((state) => state.restored);
  return (
    <>
      <View style={styles.row}>
        <View style={layout.fill}>
          <FinderBox finder={finder} placeholder={t('sell.search')} />
        </View>
        <Tap aria-label={t('sell.openAmount')} onPress={() => askAboutLine(OPEN_LINE)} style={styles.amount}>
          <Text variant="label" tone="accent" align="center" style={styles.twoLines}>
            {t('sell.openAmount').replace(' ', '\n')}
          </Text>
        </Tap>
        {restored && <ArrangeButton hasCategories={hasCategories} />}
      </View>
      <CartNotes finder={finder} />
    </>
  );
}

function CartNotes({ finder }: { finder: Finder }) {
  return <FinderNotes finder={finder} ownerId={useCarts((state) => state.open.id)} />;
}

function ArrangeButton({ hasCategories }: { hasCategories: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const count = useRead('stockSummary').data?.count ?? 0;
  if (!hasCategories && count <= SCREENFUL) return null;
  return (
    <View style={styles.arrange}>
      <IconButton
        icon="pin-outline"
        tone="muted"
        label={t('sell.arrange')}
        onPress={() => useTill.setState(({ arranging }) => ({ arranging: !arranging }))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: space.xs, paddingTop: space.sm / 2, paddingBottom: 2 },
  amount: {
    minWidth: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  twoLines: { lineHeight: 17 },
  arrange: { justifyContent: 'center', marginLeft: -space.xs, marginRight: -space.sm },
}));
