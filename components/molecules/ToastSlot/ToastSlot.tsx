import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { useFocused } from '@/lib/useFocused';
import type { Toast } from '@/src/types/toast';

/** The toast, or null where a sheet is in front. */
export const ToastContext = createContext<Toast | null>(null);

/** What stands in the toast's place while there is none. */
export const BannerContext = createContext<ReactNode>(null);

/** Where the toast appears. It takes room of its own, so it covers nothing. */
export function ToastSlot() {
  const toast = use(ToastContext);
  const banner = use(BannerContext);
  return toast ? <ToastBar key={toast.key} text={toast.text} action={toast.action} /> : banner;
}

function ToastBar({ text, action }: Omit<Toast, 'key'>) {
  const styles = useStyles();
  if (!useFocused()) return null;
  return (
    <View style={styles.place}>
      <View testID="toast" style={styles.bar}>
        <Text role="status" variant="label" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Tap onPress={action.onPress} style={styles.action}>
            <Text variant="money" style={styles.actionText}>
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  place: {
    ...layout.column,
    maxWidth: size.sheet,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm / 2,
  },
  bar: { ...layout.wrap, paddingLeft: space.md, borderRadius: radius.control, backgroundColor: colors.text },
  text: { flex: 1, minWidth: '50%', paddingVertical: space.sm, paddingRight: space.xs, color: colors.panel },
  action: {
    ...layout.trailing,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  actionText: { color: colors.accentTint },
}));
