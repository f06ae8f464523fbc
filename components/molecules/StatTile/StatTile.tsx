import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, radius, space, themedStyles, useRoom, type TextTone } from '@/lib/theme';

/** More characters than this do not fit half a small phone at the larger size. */
const LONG_VALUE = 10;

interface Props {
  label: string;
  value: string;
  caption?: string | null;
  tone?: TextTone;
  captionTone?: TextTone;
  onPress?: () => void;
}

/** Shares a row of `layout.tiles` equally with its neighbours. */
export function StatTile({ label, value, caption, tone, captionTone, onPress }: Props) {
  const styles = useStyles();
  const { forAmount, forWords } = useRoom();
  const variant = value.length > LONG_VALUE ? 'money' : 'figure';
  const style = [
    styles.tile,
    { minWidth: Math.max(forAmount(value, variant) + 2 * space.md, forWords.minWidth) },
  ];
  const content = (
    <>
      <View style={styles.top}>
        <Text variant="caption" style={layout.fill}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size={16} />}
      </View>
      <Text variant={variant} tone={tone}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone={captionTone}>
          {caption}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tap meaning={label} onPress={onPress} style={style}>
      {content}
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  top: { flexDirection: 'row', marginRight: -space.xs },
  tile: {
    flex: 1,
    gap: 2,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.tileLine,
    backgroundColor: colors.panel,
  },
}));
