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
    // iOS reports `inactive` under a system panel or prompt, while the app is still visible.
    const updateFocus = (): void =>
      setFocused(AppState.currentState !== 'background');
    // The manager removes this listener with the last component, so it can have missed a change.
    updateFocus();
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  });
}
