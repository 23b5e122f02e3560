import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useState, type ReactNode} from 'react';
import {useSessionStatus} from '@/hooks/account/useAccount';
import {SignInScreen} from '@/screens/auth/SignInScreen';
import {VerifyCodeScreen} from '@/screens/auth/VerifyCodeScreen';
import {useColors} from '@/styles/theme';
import {linking} from './linking';
import {NotificationLinks} from './NotificationLinks';
import type {RootParamList} from './routeTypes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactNode {
  const {background} = useColors();
  const sessionStatus = useSessionStatus();
  const [isReady, setIsReady] = useState(false);

  function markReady(): void {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={{...DefaultTheme, colors: {...DefaultTheme.colors, background}}}
      documentTitle={{enabled: false}}
      onReady={markReady}>
      {/* `lastUnhandled` opens a deep link received while signed out, once the user signs in. */}
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
        {sessionStatus === 'signedIn' || sessionStatus === 'guest' ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </>
        )}
      </Stack.Navigator>
      {isReady && <NotificationLinks />}
    </NavigationContainer>
  );
}
