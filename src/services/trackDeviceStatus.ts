import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

/** Feeds connectivity and the foreground state to React Query's managers, which the rest of the app reads. */
export function trackDeviceStatus(): void {
  // NetInfo's reachability check would call a third party's server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({isConnected}) =>
      setOnline(isConnected !== false),
    ),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
}
