import {useNavigation} from '@react-navigation/native';
import {FIRST_ROUTE_BY_TAB} from '@/navigation/routeRules';
import type {StackNavigation, TabName} from '@/navigation/routeTypes';

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

export function useOpenTitle(): (titleId: string) => void {
  const navigation = useStackNavigation();
  return titleId => navigation.push('Title', {titleId});
}

/** Opens a tab at its first screen, also from a screen of the same tab. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useStackNavigation();
  return tabName =>
    navigation.navigate(tabName, {
      screen: FIRST_ROUTE_BY_TAB[tabName],
      pop: true,
    });
}
