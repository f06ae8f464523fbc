import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { radius, space, themedStyles } from '@/lib/theme';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Empty({ title, hint, icon, action, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={32} tone="accent" />
        </View>
      )}
      <Text variant="name" align="center">
        {title}
      </Text>
      {hint ? (
        <Text variant="second" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  empty: { alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.lg * 2 },
  icon: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.accentTint },
}));
