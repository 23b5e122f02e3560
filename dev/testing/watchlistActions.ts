import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {WatchlistItem} from '@/services/api/generated/api';
import {selectPendingWrites} from '@/store/selectors';
import {createWatchlistRoutes} from '../fake-api/routes/watchlistRoutes';
import {renderApp, type TestApp} from './renderApp';

/** Opens the Watchlist tab and waits until `items` have been downloaded. */
export async function renderWatchlist(
  items: WatchlistItem[],
  options: Parameters<typeof renderApp>[0] = {},
): Promise<TestApp> {
  const app = await renderApp({
    ...options,
    path: 'watchlist',
    routes: {...createWatchlistRoutes(items), ...options.routes},
  });
  await screen.findByText('Disponível agora');
  return app;
}

export function findTitleRow(
  name: string,
): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', {name: new RegExp(`^${name}, `)});
}

/** Returns the names of the mounted movie rows. */
export function listRowNames(): string[] {
  return screen
    .queryAllByLabelText(/, Filme/)
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

export async function removeTitle(name: string): Promise<void> {
  await fireEvent(await findTitleRow(name), 'accessibilityAction', {
    nativeEvent: {actionName: 'remove'},
  });
}

export async function waitForEmptyQueue({runtime}: TestApp): Promise<void> {
  await waitFor(() =>
    expect(selectPendingWrites(runtime.store.getState())).toEqual([]),
  );
}
