import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes, StackRoutes } from '@/src/types/routes';

export const useNav = () => useNavigation() as unknown as NativeStackNavigationProp<StackRoutes>;

export function useParams<Name extends keyof Routes>(_route: Name): Routes[Name] {
  return (useRoute() as RouteProp<Routes, Name>).params as Routes[Name];
}
