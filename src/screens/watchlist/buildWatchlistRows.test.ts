import {
  createTitleSummary,
  NETFLIX,
} from '@dev/fake-api/factories/catalogFactories';
import {createWatchlistItem} from '@dev/fake-api/factories/watchlistFactories';
import {buildWatchlistRows} from './buildWatchlistRows';

const createItem = (title, overrides) =>
  createWatchlistItem({title: createTitleSummary(title), ...overrides});
const buildRows = (items, sortOrder) =>
  buildWatchlistRows(items, {sortOrder, locale: 'pt', today: '2027-01-09'});
const sortNames = (sortOrder, ...items) =>
  buildRows(items, sortOrder).flatMap(row => row.item?.title.name ?? []);

it('puts each item under the section of its state', () => {
  const availableItem = createWatchlistItem({streamingServices: [NETFLIX]});
  const waitingItem = createWatchlistItem();

  expect(buildRows([waitingItem, availableItem], 'recent')).toMatchObject([
    {state: 'available', titleCount: 1},
    {item: availableItem},
    {state: 'waiting', titleCount: 1},
    {item: waitingItem},
  ]);
});

it('sorts by the later of the addition and the arrival', () => {
  expect(
    sortNames(
      'recent',
      createItem({name: 'Old'}),
      createItem({name: 'Added'}, {addedAt: '2027-01-05T12:00:00.000Z'}),
      createItem({name: 'Arrived'}, {availableSince: '2027-01-08'}),
    ),
  ).toEqual(['Arrived', 'Added', 'Old']);
});

it('sorts accented names and numbered sequels in dictionary order', () => {
  const items = ['Rocky 10', 'Órfã', 'Rocky 2'].map(name => createItem({name}));

  expect(sortNames('name', ...items)).toEqual(['Órfã', 'Rocky 2', 'Rocky 10']);
});

it('sorts the nearest upcoming release first, then the newest titles', () => {
  expect(
    sortNames(
      'release',
      createItem({name: 'Classic', year: 1972}),
      createItem({name: 'Recent', year: 2025}),
      createItem({name: 'March', releaseDateBR: '2027-03-01'}),
      createItem({name: 'Today', releaseDateBR: '2027-01-09'}),
    ),
  ).toEqual(['Today', 'March', 'Recent', 'Classic']);
});

it('sorts series and unknown runtimes after the movies', () => {
  expect(
    sortNames(
      'runtime',
      createItem({name: 'Unknown', runtimeMinutes: null}),
      createItem({name: 'Series', type: 'series', runtimeMinutes: 22}),
      createItem({name: 'Long', runtimeMinutes: 180}),
      createItem({name: 'Short', runtimeMinutes: 85}),
    ),
  ).toEqual(['Short', 'Long', 'Unknown', 'Series']);
});
