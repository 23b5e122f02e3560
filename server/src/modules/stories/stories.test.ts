import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {insertTitle} from '../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {stories} from '../../db/schema/editorial.js';

const {database, clock, signIn} = await setUpTestServer();
const FUTURE_TIME = '2027-01-12T12:00:00.000Z';

async function insertStory(overrides) {
  await database.insert(stories).values({
    id: 'story',
    title: 'Title',
    body: 'Text',
    publishedAt: new Date(0),
    ...overrides,
  });
}

async function getResponse(path) {
  const {api} = await signIn();
  return api.get(path);
}

it.each([
  ['a draft', null],
  ['a scheduled story', new Date(FUTURE_TIME)],
])('hides %s', async (_description, publishedAt) => {
  await insertStory({publishedAt});

  expect((await getResponse('/stories')).body.items).toEqual([]);
  expect((await getResponse('/stories/story')).status).toBe(404);
});

it('shows a scheduled story from its publication time', async () => {
  await insertStory({publishedAt: new Date(FUTURE_TIME)});

  clock.setTime(FUTURE_TIME);

  expect((await getResponse('/stories')).body.items).toMatchObject([
    {publishedAt: FUTURE_TIME},
  ]);
});

it('ends the last page with the oldest story', async () => {
  await Promise.all(
    range(11).map(index =>
      insertStory({id: `story-${index}`, publishedAt: new Date(index)}),
    ),
  );
  const {nextCursor} = (await getResponse('/stories')).body;

  const {body} = await getResponse(`/stories?cursor=${nextCursor}`);

  expect(body).toMatchObject({items: [{id: 'story-0'}], nextCursor: null});
});

it('returns each known listed or linked title once', async () => {
  await insertTitle(database, {id: 'movie:1'});
  await insertTitle(database, {id: 'series:2'});
  await insertTitle(database, {id: 'movie:3', deletedAt: new Date(0)});
  await insertStory({
    titleIds: ['series:2', 'movie:404'],
    body: '[A](title:movie:1), [B](title:series:2), [C](title:movie:3), [D](title:movie:405)',
  });

  const {body} = await getResponse('/stories/story');

  expect(body.titles.map(title => title.id)).toEqual(['series:2', 'movie:1']);
});

it('takes the cover from the first listed title that has a backdrop', async () => {
  await insertTitle(database, {id: 'movie:1', backdropPath: '/last.jpg'});
  await insertTitle(database, {id: 'movie:2', backdropPath: '/cover.jpg'});
  await insertTitle(database, {id: 'movie:3'});
  await insertStory({titleIds: ['movie:3', 'movie:2', 'movie:1']});

  const {body} = await getResponse('/stories/story');

  expect(body.coverPath).toBe('/cover.jpg');
});

it('refuses to store a story whose id cannot appear in a URL', async () => {
  await expect(insertStory({id: 'uma história/nova'})).rejects.toMatchObject({
    cause: {constraint: 'stories_id_is_url_safe'},
  });
});
