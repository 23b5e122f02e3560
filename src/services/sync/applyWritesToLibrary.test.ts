import {applyWritesToLibrary} from './applyWritesToLibrary';

const SERVER_ITEMS = [{title: {id: 'movie:1'}}, {title: {id: 'movie:2'}}];
const RATING = {stars: 5, review: null};

const createRatingWrite = (id, rating) => ({
  type: 'rating',
  title: {id},
  rating,
});
const createInteractionWrite = (id, changes) => ({
  type: 'interaction',
  title: {id},
  changes,
});
const listTitleIds = (list, ...writes) =>
  applyWritesToLibrary(SERVER_ITEMS, list, writes).map(item => item.title.id);

it('moves an edited rating to the front with its new stars', () => {
  expect(
    applyWritesToLibrary(SERVER_ITEMS, 'ratings', [
      createRatingWrite('movie:2', RATING),
    ]),
  ).toMatchObject([
    {title: {id: 'movie:2'}, rating: RATING},
    {title: {id: 'movie:1'}},
  ]);
});

it('adds a rated title to the watched list', () => {
  expect(listTitleIds('watched', createRatingWrite('movie:3', RATING))).toEqual(
    ['movie:3', 'movie:1', 'movie:2'],
  );
});

it.each([
  ['ratings', ['movie:2']],
  ['watched', ['movie:1', 'movie:2']],
])(
  'after a rating is deleted, lists in %s the titles %j',
  (list, expectedIds) => {
    expect(listTitleIds(list, createRatingWrite('movie:1', null))).toEqual(
      expectedIds,
    );
  },
);

it('applies the last of several edits of one title', () => {
  const writes = [true, false].map(favorite =>
    createInteractionWrite('movie:3', {favorite}),
  );

  expect(listTitleIds('favorites', ...writes)).toEqual(['movie:1', 'movie:2']);
});

it('keeps a favorite that is unmarked as watched', () => {
  expect(
    listTitleIds(
      'favorites',
      createInteractionWrite('movie:1', {watched: false}),
    ),
  ).toEqual(['movie:1', 'movie:2']);
});
