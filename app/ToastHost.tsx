import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, size } from '@/lib/theme';
import { dismissToast, useToast } from '@/src/store/toast';

const PLAIN_MS = 2500;
const WITH_ACTION_MS = 6000;

/** Over the title, where it hides no total, Save or Back. Without an action, taps pass through it. */
export function ToastHost() {
  const shown = useToast((state) => state.shown);
  const { top } = useSafeAreaInsets();
  if (!shown) return null;
  return (
    <Snackbar
      key={shown.key}
      testID="toast"
      visible
      action={shown.action}
      duration={shown.action ? WITH_ACTION_MS : PLAIN_MS}
      onDismiss={dismissToast}
      wrapperStyle={[styles.place, { top }]}
      style={[styles.bar, !shown.action && layout.untouchable]}
    >
      {shown.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { ...layout.column, bottom: 'auto', paddingBottom: 0 },
  bar: { marginLeft: size.pay, borderRadius: radius.control },
});
