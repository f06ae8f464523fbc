import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { radius, size, space, themedStyles } from '@/lib/theme';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function Fab({ label, onPress, icon = 'plus' }: Props) {
  const styles = useStyles();
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.fab}>
      <Icon name={icon} size={24} tone="onAccent" />
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.pay,
    height: size.pay,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    backgroundColor: colors.accent,
  },
}));
