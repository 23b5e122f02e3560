import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createTitleSummary} from '@dev/fake-api/factories/catalogFactories';
import {createHome, createTrailer} from '@dev/fake-api/factories/homeFactories';
import {
  pullToRefresh,
  renderHome,
  waitForRequest,
} from '@dev/testing/renderHome';
import {openTab, pressButton} from '@dev/testing/userActions';

const TRAILERS = [1, 2, 3].map(createTrailer);

const renderFeed = () => renderHome({trailers: TRAILERS});
const listPlayers = () =>
  screen.queryAllByTestId(/trailer-player/, {includeHiddenElements: true});
const listPlayingKeys = () => listPlayers().map(({props}) => props.youtubeKey);
const emitPlayerEvent = eventName => fireEvent(listPlayers()[0], eventName);
const scrollHome = offset =>
  fireEvent.scroll(screen.getByTestId('home-sections'), {
    nativeEvent: {
      contentOffset: {x: 0, y: offset},
      contentSize: {width: 400, height: 3000},
      layoutMeasurement: {width: 400, height: 900},
    },
  });

it('autoplays only the first trailer, muted', async () => {
  await renderHome({trailers: TRAILERS.slice(0, 2)});

  expect(listPlayers().map(({props}) => props)).toMatchObject([
    {youtubeKey: 'key1', isMuted: true},
  ]);
});

it('turns the sound on', async () => {
  await renderFeed();

  await pressButton('Ativar o som');

  expect(listPlayers()[0]).toHaveProp('isMuted', false);
});

it.each(['end', 'error'])(
  'moves to the next trailer on the player\'s "%s" event',
  async eventName => {
    await renderFeed();

    await emitPlayerEvent(eventName);

    expect(listPlayingKeys()).toEqual(['key2']);
  },
);

it('moves to the next trailer without a swipe', async () => {
  await renderFeed();

  await pressButton('Próximo destaque. Este é o 1 de 3');

  expect(listPlayingKeys()).toEqual(['key2']);
});

it.each([
  ['left', -1, 'key2'],
  ['right', 1, 'key3'],
])(
  'moves one trailer on a very fast fling to the %s',
  async (_direction, sign, expectedKey) => {
    await renderFeed();
    const fling = {translationX: sign * 20, velocityX: sign * 50_000};

    await act(() =>
      fireGestureHandler(getByGestureTestId('slide-pan'), [
        {},
        fling,
        fling,
        fling,
      ]),
    );

    expect(listPlayingKeys()).toEqual([expectedKey]);
  },
);

it('skips a failed video when the feed starts over', async () => {
  await renderFeed();
  await emitPlayerEvent('error');
  await emitPlayerEvent('end');

  await emitPlayerEvent('end');

  expect(listPlayingKeys()).toEqual(['key2']);
});

it('shows the backdrops when every video has failed', async () => {
  await renderFeed();
  await emitPlayerEvent('error');
  await emitPlayerEvent('error');

  await emitPlayerEvent('error');

  expect(listPlayingKeys()).toEqual([]);
  expect(screen.getByRole('heading', {name: 'Filme 3'})).toBeOnTheScreen();
});

it('advances the backdrops on a timer while offline', async () => {
  jest.useFakeTimers({advanceTimers: true});
  const app = await renderFeed();
  await app.setOnline(false);

  await act(() => jest.advanceTimersByTime(8000));

  expect(screen.getByRole('heading', {name: 'Filme 2'})).toBeOnTheScreen();
});

it('shows trending backdrops when the catalog has no trailers', async () => {
  await renderHome({trending: [createTitleSummary()]});

  expect(screen.getByRole('heading', {name: 'Matrix'})).toBeOnTheScreen();
});

it.each([
  ['scrolled off screen', () => scrollHome(400)],
  ['on another tab', () => openTab('Lista')],
  ['in the background', () => act(() => focusManager.setFocused(false))],
  ['offline', app => app.setOnline(false)],
])('stops while %s', async (_, leaveFeed) => {
  const app = await renderFeed();

  await leaveFeed(app);

  expect(listPlayingKeys()).toEqual([]);
});

it('tries a failed video again after a reconnection', async () => {
  const app = await renderHome({trailers: [createTrailer(1)]});
  await emitPlayerEvent('error');
  await app.setOnline(false);

  await app.setOnline(true);

  expect(listPlayingKeys()).toEqual(['key1']);
});

it('keeps the same player through the refetch that follows a write', async () => {
  const {api} = await renderFeed();
  await emitPlayerEvent('end');
  const [player] = listPlayers();
  api.setHandler('GET /home', () =>
    createHome({trailers: TRAILERS, unreadNotificationCount: 1}),
  );

  await pressButton('Quero assistir: Filme 2');
  await screen.findByRole('button', {name: 'Notificações, 1 não lida'});

  expect(listPlayers()[0] === player).toBe(true);
});

it('stays on the current title when a refresh reorders the trailers', async () => {
  const {api} = await renderFeed();
  await emitPlayerEvent('end');
  api.setHandler('GET /home', () =>
    createHome({trailers: [4, 1, 2].map(createTrailer)}),
  );

  await pullToRefresh();
  await screen.findByRole('button', {name: /Este é o 3 de 3/});

  expect(listPlayingKeys()).toEqual(['key2']);
});

it('opens the current title from "Onde assistir"', async () => {
  const {api} = await renderFeed();
  await emitPlayerEvent('end');

  await pressButton('Onde assistir');

  expect(await waitForRequest(api, '/titles/movie:2')).toBeDefined();
});
