import {useNavigation} from '@react-navigation/native';
import type {StackNavigation} from '@/navigation/routeTypes';

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

export function useOpenTitle(): (titleId: string) => void {
  const navigation = useStackNavigation();
  return titleId => navigation.push('Title', {titleId});
}
