import {act, screen, waitFor} from '@testing-library/react-native';
import type {Home} from '@/services/api/generated/api';
import {createHome} from '../fake-api/factories/homeFactories';
import type {FakeApi, RecordedRequest} from '../fake-api/startFakeApi';
import {renderApp, type TestApp} from './renderApp';

/** Resolves once Home shows its data. */
export async function renderHome(overrides?: Partial<Home>): Promise<TestApp> {
  const app = await renderApp({
    routes: {'GET /home': () => createHome(overrides)},
  });
  await screen.findByTestId('home-sections');
  return app;
}

export async function pullToRefresh(): Promise<void> {
  const {refreshControl} = screen.getByTestId('home-sections').props;
  await act(() => refreshControl.props.onRefresh());
}

export function waitForRequest(
  api: FakeApi,
  path: string,
): Promise<RecordedRequest> {
  return waitFor(() => {
    const request = api.getRequests().find(request => request.path === path);
    if (!request) {
      throw new Error(`no request has the path "${path}"`);
    }
    return request;
  });
}
