import { NavigationContext, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useContext, useSyncExternalStore } from 'react';
import type { Routes, StackRoutes } from '@/src/types/routes';

export const useNav = () => useNavigation() as unknown as NativeStackNavigationProp<StackRoutes>;

export function useParams<Name extends keyof Routes>(_route: Name): Routes[Name] {
  return (useRoute() as RouteProp<Routes, Name>).params as Routes[Name];
}

/** Whether the screen is the one on show. Outside the navigators, it always is. */
export function useFocused(): boolean {
  const navigation = useContext(NavigationContext);
  return useSyncExternalStore(
    (notify) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}
