import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ToastSlot } from '@/components/molecules/ToastSlot/ToastSlot';
import { KeyboardSpace } from '@/components/ui/KeyboardSpace/KeyboardSpace';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { layout, space, themedStyles } from '@/lib/theme';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  children: ReactNode;
}

/** A whole screen that stands between the owner and the shop. */
export function Interruption({ icon, title, body, children }: Props) {
  const styles = useStyles();
  return (
    <KeyboardSpace style={styles.page}>
      <SafeAreaView style={layout.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={layout.row}>
            <Icon name={icon} size={44} tone="accent" />
            <Text role="heading" aria-level={1} variant="title" style={layout.fill}>
              {title}
            </Text>
          </View>
          {body ? <Text tone="muted">{body}</Text> : null}
          {children}
        </ScrollView>
        <ToastSlot />
      </SafeAreaView>
    </KeyboardSpace>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  content: {
    ...layout.column,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
}));
