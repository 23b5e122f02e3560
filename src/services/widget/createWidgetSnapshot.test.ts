import {
  createTitleSummary,
  GLOBOPLAY,
  NETFLIX,
} from '@dev/fake-api/factories/catalogFactories';
import {createWatchlistItem} from '@dev/fake-api/factories/watchlistFactories';
import {createWidgetSnapshot} from './createWidgetSnapshot';

const RELEASES = {
  startDate: '2027-01-11',
  endDate: '2027-01-17',
  items: [
    createTitleSummary({
      id: 'movie:7',
      name: 'Duna',
      releaseDateBR: '2027-01-14',
    }),
  ],
  nextCursor: null,
};

function createSnapshot({
  items = [],
  locale = 'pt',
  now = new Date(2027, 0, 13, 23),
} = {}) {
  const watchlist = new Map(items.map(item => [item.titleId, item]));
  return createWidgetSnapshot({watchlist, releases: RELEASES, locale}, now);
}

const getWatchlistRows = items => createSnapshot({items})[0].sections[0].rows;

it.each([
  ['Netflix, Globoplay', {streamingServices: [NETFLIX, GLOBOPLAY]}],
  ['Estreia: 14 de jan.', {releaseDateBR: '2027-01-14'}],
  ['Estreia: 14/01/2028', {releaseDateBR: '2028-01-14'}],
  ['Aguardando streaming', {releaseDateBR: '1999-05-21'}],
])('describes a watchlist title as "%s"', (expectedDetail, item) => {
  expect(getWatchlistRows([createWatchlistItem(item)])[0].detail).toBe(
    expectedDetail,
  );
});

it('puts a new arrival first in a long watchlist', () => {
  const waitingItems = Array.from({length: 3000}, (_, index) =>
    createWatchlistItem({title: createTitleSummary({id: `series:${index}`})}),
  );
  const arrivedItem = createWatchlistItem({
    streamingServices: [NETFLIX],
    availableSince: '2027-01-13T12:00:00.000Z',
  });

  const rows = getWatchlistRows([...waitingItems, arrivedItem]);

  expect(rows).toHaveLength(7);
  expect(rows[0].url).toBe('matine://title/movie:603');
});

it("dates tomorrow's release absolutely, in the user's language", () => {
  expect(createSnapshot({locale: 'en'})[0].sections[1].rows).toMatchObject([
    {name: 'Duna', detail: 'Thu, Jan 14'},
  ]);
});

it('removes the releases when the week ends in Brazil', () => {
  expect(createSnapshot()[1]).toMatchObject({
    startTimeMs: Date.parse('2027-01-18T03:00:00Z'),
    sections: [
      {heading: 'Minha lista'},
      {rows: [], emptyMessage: 'Toque para ver as estreias'},
    ],
  });
});

it("omits last week's cached releases", () => {
  expect(createSnapshot({now: new Date(2027, 0, 18, 8)})).toMatchObject([
    {sections: [{}, {rows: []}]},
  ]);
});
