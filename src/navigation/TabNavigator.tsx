import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useSessionStatus} from '@/hooks/account/useAccount';
import type {TabParamList} from './routeTypes';
import {TabBar} from './TabBar';
import {TabStack} from './TabStack';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const isGuest = useSessionStatus() === 'guest';
  return (
    <Tabs.Navigator
      initialRouteName={isGuest ? 'PlayTab' : 'HomeTab'}
      backBehavior="initialRoute"
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="HomeTab" component={TabStack} />
      <Tabs.Screen name="SearchTab" component={TabStack} />
      <Tabs.Screen name="PlayTab" component={TabStack} />
      <Tabs.Screen name="WatchlistTab" component={TabStack} />
      <Tabs.Screen name="ProfileTab" component={TabStack} />
    </Tabs.Navigator>
  );
}
