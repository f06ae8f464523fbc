import { createContext, use, useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ToastContext } from '@/components/molecules/ToastSlot/ToastSlot';
import { layout } from '@/lib/theme';

type Change = (open: string[]) => string[];

/** The open sheets, from the bottom up. */
const OpenSheets = createContext<{ open: string[]; change: (change: Change) => void } | null>(null);

/** Props that keep a screen reader, and a browser's Tab key, out of what a sheet covers. */
export const coveredProps = (covered: boolean) => ({
  'aria-hidden': covered,
  ...(Platform.OS === 'web' && { inert: covered }),
});

/** Sheets that open inside it are drawn over its children. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [open, change] = useState<string[]>([]);
  const toast = use(ToastContext);
  return (
    <OpenSheets value={{ open, change }}>
      <Portal.Host>
        <View collapsable={false} style={layout.fill} {...coveredProps(open.length > 0)}>
          <ToastContext value={open.length > 0 ? null : toast}>{children}</ToastContext>
        </View>
      </Portal.Host>
    </OpenSheets>
  );
}

/** Android's Back, or Escape in a browser. Returns what stops listening. */
function onBack(close: () => void): () => void {
  if (Platform.OS === 'web') {
    const listener = ({ key }: KeyboardEvent) => key === 'Escape' && close();
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => subscription.remove();
}

/** Puts a sheet on top while it is mounted. Back closes the top one alone. Returns whether another covers it. */
export function useSheetPlace(onClose: () => void): boolean {
  const host = use(OpenSheets);
  if (!host) throw new Error('A sheet needs a SheetHost.');
  const { open, change } = host;
  const id = useId();
  const close = useEffectEvent(onClose);
  const covered = open.includes(id) && open.at(-1) !== id;

  useEffect(() => {
    change((ids) => [...ids, id]);
    return () => change((ids) => ids.filter((other) => other !== id));
  }, [change, id]);
  useEffect(() => (covered ? undefined : onBack(() => close())), [covered]);
  return covered;
}

/** For what is on the page itself. */
export const useUnderSheet = (): boolean => Boolean(use(OpenSheets)?.open.length);
