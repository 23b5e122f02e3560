import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createNativeAdapters} from './src/adapters/native/createNativeAdapters';
import {getApiUrl} from './src/adapters/native/getApiUrl';
import {registerBackgroundTask} from './src/adapters/native/registerBackgroundTask';
import {App} from './src/App';
import {createAppRuntime} from './src/createAppRuntime';
import {runBackgroundRefresh} from './src/services/runBackgroundRefresh';

// The system also runs this file for the background task, the widget and
// notification events. It then mounts no component, so their handlers are registered here.
const runtime = createAppRuntime(createNativeAdapters(), getApiUrl());
void registerBackgroundTask(() => runBackgroundRefresh(runtime.store));

// `RootNavigator` hides the splash screen once the first screen is ready.
void preventAutoHideAsync();
registerRootComponent(() => <App runtime={runtime} />);
