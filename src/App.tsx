import {QueryClientProvider} from '@tanstack/react-query';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {AdaptersContext} from '@/adapters/AdaptersContext';
import {ErrorFallback} from '@/components/feedback/ErrorFallback';
import {ToastHost} from '@/components/feedback/ToastHost';
import {RootNavigator} from '@/navigation/RootNavigator';
import {ThemeProvider} from '@/styles/ThemeProvider';
import {BackgroundEffects} from './BackgroundEffects';
import type {AppRuntime} from './createAppRuntime';
import {useAppSelector} from './hooks/store/useStore';

function AppContent(): ReactNode {
  const isReady = useAppSelector(state => state.appStatus.isReady);
  if (!isReady) {
    // The native splash screen is still showing.
    return null;
  }
  return (
    <ThemeProvider>
      <ErrorBoundary
        // An error before the navigator is ready would stay behind the splash screen.
        onError={hideSplashScreen}
        fallbackRender={({resetErrorBoundary}) => (
          <ErrorFallback hasBackButton={false} onRetry={resetErrorBoundary} />
        )}>
        <BackgroundEffects />
        <RootNavigator />
        <ToastHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({runtime}: {runtime: AppRuntime}): ReactNode {
  return (
    <AdaptersContext value={runtime.adapters}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppContent />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
