import { FAB } from 'react-native-paper';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { space, themedStyles, useTheme } from '@/lib/theme';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function Fab({ label, onPress, icon = 'plus' }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <FAB
      icon={({ size, color }) => <Icon name={icon} size={size} color={color} />}
      mode="flat"
      accessibilityLabel={label}
      color={colors.onAccent}
      onPress={() => onPress()}
      style={styles.fab}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fab: { position: 'absolute', right: space.lg, bottom: space.lg, backgroundColor: colors.accent },
}));
