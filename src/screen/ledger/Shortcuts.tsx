import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, radius, size, space, themedStyles, useRoom } from '@/lib/theme';

type Shortcut = [icon: IconName, label: string, start: () => void];

/** A caption's longest word, against that of body text. */
const CAPTION_SHARE = 0.75;

/** One row of a party's everyday actions. Those that do not apply are `false`. */
export function Shortcuts({ actions }: { actions: (Shortcut | false)[] }) {
  const styles = useStyles();
  const room = { minWidth: useRoom().forWords.minWidth * CAPTION_SHARE };
  return (
    <View style={styles.row}>
      {actions
        .filter((action) => action !== false)
        .map(([icon, label, start]) => (
          <Tap key={label} aria-label={label} onPress={start} style={[styles.action, room]}>
            <Icon name={icon} tone="accent" />
            <Text variant="caption" tone="accent" align="center">
              {label}
            </Text>
          </Tap>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { ...layout.tiles, gap: space.xs },
  action: {
    flex: 1,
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
