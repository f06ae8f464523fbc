import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useSyncExternalStore, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

/** Draws above the navigator while its screen is in front. A portal drops contexts, so the screen's are passed on. */
export function Overlay({ children }: { children: ReactNode }) {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const inFront = useSyncExternalStore(
    (changed) => {
      const stops = [navigation?.addListener('focus', changed), navigation?.addListener('blur', changed)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => navigation?.isFocused() ?? true,
  );
  if (!inFront) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
