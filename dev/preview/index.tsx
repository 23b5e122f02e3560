import {registerRootComponent} from 'expo';
import {useFonts} from 'expo-font';
import type {ReactNode} from 'react';
import {App} from '@/App';
import {createAppRuntime} from '@/createAppRuntime';
import {fonts} from '@/styles/tokens';
import {createFakeAdapters} from '../adapters/createFakeAdapters';
import {applyPreviewStyles} from './applyPreviewStyles';
import {browserFileSharing} from './browserFileSharing';
import {readPreloadedPack} from './readPreloadedPack';
import {SimulatedTrailerPlayer} from './SimulatedTrailerPlayer';
import {simulateFontScale} from './simulateFontScale';
import {startMessagePolling} from './startMessagePolling';

/** The end-to-end server has the exported preview at its root and the API under this path. */
const SAME_ORIGIN_API_URL = '/api';

const adapters = {
  ...createFakeAdapters(readPreloadedPack),
  fileSharing: browserFileSharing,
  TrailerPlayer: SimulatedTrailerPlayer,
};
const runtime = createAppRuntime(
  adapters,
  process.env.EXPO_PUBLIC_API_URL ?? SAME_ORIGIN_API_URL,
);

function Preview(): ReactNode {
  const [areFontsLoaded] = useFonts({
    [fonts.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
    [fonts.semiBold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
    [fonts.extraBold]: require('@/assets/fonts/Inter-ExtraBold.ttf'),
  });
  return areFontsLoaded && <App runtime={runtime} />;
}

// End-to-end tests and the browser's console read what the fakes have recorded.
Object.assign(window, {fakeAdapters: adapters});
startMessagePolling(adapters.pushGateway);
applyPreviewStyles();
simulateFontScale();
registerRootComponent(Preview);
