import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useFocused } from '@/lib/useFocused';

/** Draws above the navigator while its screen is in front. A portal drops contexts, so the screen's are passed on. */
export function Overlay({ children }: { children: ReactNode }) {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  if (!useFocused()) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
