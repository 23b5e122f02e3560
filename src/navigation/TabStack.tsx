import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Keyboard} from 'react-native';
import {ErrorFallback} from '@/components/feedback/ErrorFallback';
import {SignInPrompt} from '@/components/feedback/SignInPrompt';
import {useSessionStatus} from '@/hooks/account/useAccount';
import {
  HasTabBarContext,
  IsFullWidthContext,
} from '@/hooks/layout/useScreenLayout';
import {ignoreRepeatedPush} from './ignoreRepeatedPush';
import {
  FIRST_ROUTE_BY_TAB,
  FULL_SCREEN_ROUTES,
  FULL_WIDTH_ROUTES,
  GUEST_ROUTES,
} from './routeRules';
import type {StackParamList, TabName} from './routeTypes';
import {STACK_SCREENS} from './stackScreens';

const Stack = createNativeStackNavigator<StackParamList>();
const ROUTE_NAMES = Object.keys(STACK_SCREENS) as (keyof StackParamList)[];

interface ScreenGuardProps {
  routeName: string;
  isFirstRoute: boolean;
  children: ReactNode;
}

function ScreenGuard({
  routeName,
  isFirstRoute,
  children,
}: ScreenGuardProps): ReactNode {
  const isAllowed =
    useSessionStatus() === 'signedIn' || GUEST_ROUTES.has(routeName);
  return (
    <HasTabBarContext value={!FULL_SCREEN_ROUTES.has(routeName)}>
      <IsFullWidthContext value={isAllowed && FULL_WIDTH_ROUTES.has(routeName)}>
        <ErrorBoundary
          fallbackRender={({resetErrorBoundary}) => (
            <ErrorFallback
              hasBackButton={!isFirstRoute}
              onRetry={resetErrorBoundary}
            />
          )}>
          {isAllowed ? (
            children
          ) : (
            <SignInPrompt hasBackButton={!isFirstRoute} />
          )}
        </ErrorBoundary>
      </IsFullWidthContext>
    </HasTabBarContext>
  );
}

function renderScreen<Name extends keyof StackParamList>(
  name: Name,
): ReactNode {
  return (
    <Stack.Screen key={name} name={name} component={STACK_SCREENS[name]} />
  );
}

/** Each tab keeps its own history over the same set of screens. */
export function TabStack({
  route: tabRoute,
}: {
  route: {name: TabName};
}): ReactNode {
  const firstRouteName = FIRST_ROUTE_BY_TAB[tabRoute.name];
  return (
    <Stack.Navigator
      initialRouteName={firstRouteName}
      screenOptions={{headerShown: false}}
      // A covered screen stays mounted, so its text field would keep the keyboard.
      screenListeners={{blur: () => Keyboard.dismiss()}}
      UNSTABLE_router={ignoreRepeatedPush}
      screenLayout={({route, children}) => (
        <ScreenGuard
          routeName={route.name}
          isFirstRoute={route.name === firstRouteName}>
          {children}
        </ScreenGuard>
      )}>
      {ROUTE_NAMES.map(renderScreen)}
    </Stack.Navigator>
  );
}
