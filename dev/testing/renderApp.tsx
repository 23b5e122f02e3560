import {setTimeout as sleep} from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {App} from '@/App';
import {createAppRuntime, type AppRuntime} from '@/createAppRuntime';
import {LINK_PREFIX} from '@/navigation/linking';
import type {User} from '@/services/api/generated/api';
import {chunkedStorage} from '@/services/cache/chunkedStorage';
import {TOKEN_KEY} from '@/services/session/tokenKey';
import {PERSIST_DEBOUNCE_MS} from '@/store/createAppStore';
import {serializeSlice, STORAGE_KEY_PREFIX} from '@/store/persistedFormat';
import {PERSISTED_SLICES} from '@/store/rootReducer';
import type {SessionState} from '@/store/sessionSlice';
import {
  createFakeAdapters,
  type FakeAdapters,
} from '../adapters/createFakeAdapters';
import {readPackFile} from '../adapters/readPackFile';
import {createAccount} from '../fake-api/factories/accountFactories';
import type {FakeRoutes} from '../fake-api/FakeRoutes';
import {createAccountRoutes} from '../fake-api/routes/accountRoutes';
import {startFakeApi, type FakeApi, type Fault} from '../fake-api/startFakeApi';

interface RenderOptions {
  /** A deep link's path, such as `title/movie:603`. */
  path?: string;
  status?: SessionState['status'];
  user?: Partial<User>;
  /** These replace the fake API's default handlers. */
  routes?: FakeRoutes;
  fault?: Fault;
  /** AsyncStorage keys and values that exist before the launch. */
  storedEntries?: [string, string][];
}

export interface TestApp {
  api: FakeApi;
  adapters: FakeAdapters;
  runtime: AppRuntime;
  /** Switches both the device's connectivity and the fake API's reachability. */
  setOnline(isOnline: boolean): Promise<void>;
  /** Launches the app again with what it has stored on the device. */
  restart(path?: string): Promise<void>;
}

let runningApp: TestApp | undefined;

/** React Query's garbage collection timers would keep Jest's worker alive. */
function disableGarbageCollection({queryClient}: AppRuntime): void {
  const {queries, mutations} = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity},
    mutations: {...mutations, gcTime: Infinity},
  });
}

async function launchApp(
  adapters: FakeAdapters,
  api: FakeApi,
  path?: string,
): Promise<AppRuntime> {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path === undefined ? null : LINK_PREFIX + path);
  const runtime = createAppRuntime(adapters, api.url);
  disableGarbageCollection(runtime);
  await render(<App runtime={runtime} />);
  await waitFor(() =>
    expect(runtime.store.getState().appStatus.isReady).toBe(true),
  );
  return runtime;
}

async function waitUntilPersisted({store}: AppRuntime): Promise<void> {
  await waitFor(async () => {
    for (const slice of PERSISTED_SLICES) {
      expect(await chunkedStorage.getItem(STORAGE_KEY_PREFIX + slice)).toBe(
        serializeSlice(store.getState()[slice]),
      );
    }
  });
}

/** Freezes the store, so that work still in flight cannot write to the next launch's storage. */
function stopRuntime({store, queryClient}: AppRuntime): void {
  const finalState = store.getState();
  store.replaceReducer(() => finalState);
  queryClient.clear();
}

/** Renders the whole app against the fake API and fake adapters, signed in by default. */
export async function renderApp({
  path,
  status = 'signedIn',
  user,
  routes,
  fault,
  storedEntries = [],
}: RenderOptions = {}): Promise<TestApp> {
  const account = createAccount(user);
  const adapters = createFakeAdapters(readPackFile);
  const api = await startFakeApi();
  for (const [route, handler] of Object.entries({
    ...createAccountRoutes(account),
    ...routes,
  })) {
    api.setHandler(route, handler);
  }
  api.setFault(fault ?? null);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);

  await chunkedStorage.setItem(
    `${STORAGE_KEY_PREFIX}session`,
    serializeSlice({status, account: status === 'signedIn' ? account : null}),
  );
  if (status === 'signedIn') {
    await adapters.secureStorage.setItem(
      TOKEN_KEY,
      `token-${account.user.email}`,
    );
  }
  await AsyncStorage.multiSet(storedEntries);

  const app: TestApp = {
    api,
    adapters,
    runtime: await launchApp(adapters, api, path),
    setOnline: async isOnline => {
      api.setFault(isOnline ? null : {isUnreachable: true});
      const notifyApp = jest.mocked(NetInfo.addEventListener).mock
        .lastCall?.[0];
      await act(() => notifyApp?.({isConnected: isOnline} as NetInfoState));
    },
    restart: async restartPath => {
      await waitUntilPersisted(app.runtime);
      await screen.unmount();
      stopRuntime(app.runtime);
      app.runtime = await launchApp(adapters, api, restartPath);
    },
  };
  runningApp = app;
  return app;
}

afterEach(async () => {
  if (runningApp) {
    stopRuntime(runningApp.runtime);
    runningApp.api.close();
    runningApp = undefined;
    jest.useRealTimers();
    await sleep(PERSIST_DEBOUNCE_MS * 2);
  }
});
