import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, radius, size, space, themedStyles, useRoom, type Tone } from '@/lib/theme';

type Shortcut = [icon: IconName, label: string, start: () => void, tone?: Tone];

/** A caption's longest word, against that of body text. */
const CAPTION_SHARE = 0.75;
const MOST_IN_A_ROW = 4;

/** A page's everyday actions, side by side. Those that do not apply are `false`. */
export function Shortcuts({ actions }: { actions: (Shortcut | false)[] }) {
  const styles = useStyles();
  const room = { minWidth: useRoom().forWords.minWidth * CAPTION_SHARE };
  const offered = actions.filter((action) => action !== false);
  const style = [styles.action, room, offered.length > MOST_IN_A_ROW && styles.third];
  return (
    <View style={styles.row}>
      {offered.map(([icon, label, start, tone = 'accent']) => (
        <Tap key={label} aria-label={label} onPress={start} style={style}>
          <Icon name={icon} tone={tone} />
          <Text variant="caption" tone={tone} align="center">
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { ...layout.tiles, gap: space.xs },
  third: { flexBasis: '30%' },
  action: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: size.touch,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
