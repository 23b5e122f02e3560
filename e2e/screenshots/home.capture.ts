import type {Page} from '@playwright/test';
import type {Home} from '../../server/src/modules/home/schemas.js';
import {captureQueryStates} from './captureQueryStates.js';
import {DEMO_EMAIL, test} from './fixtures.js';

const STORY_ID = 'o-tubarao-que-nao-funcionava';
const LONG_NAME =
  'A Incrível e Triste História da Cândida Erêndira e da Sua Avó Desalmada: Edição Definitiva';
const EMPTY_SECTIONS = {
  trailers: [],
  weekReleases: [],
  todayReleases: [],
  birthdays: [],
  streamingServices: [],
  stories: [],
  lastTitle: null,
  unfinishedMatch: null,
};

async function scrollPage(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve)),
  );
}

/** Merges `getChanges`'s result into every response of `apiPath`. */
async function editResponse<Body>(
  page: Page,
  apiPath: string,
  getChanges: (body: Body) => Partial<Body>,
): Promise<void> {
  await page.route(
    url => url.pathname === `/api${apiPath}`,
    async route => {
      const body = await (await route.fetch()).json();
      await route.fulfill({json: {...body, ...getChanges(body)}});
    },
  );
}

function removeArtwork<Title>(title: Title): Title {
  return {...title, name: LONG_NAME, posterPath: null, backdropPath: null};
}

const HOME_VARIANTS: Record<string, (home: Home) => Partial<Home>> = {
  empty: ({progress}) => ({
    ...EMPTY_SECTIONS,
    trending: [],
    progress: {...progress, streakDays: 0, isStreakAtRisk: false},
  }),
  'no-trailers': ({dailyQuiz, progress}) => ({
    ...EMPTY_SECTIONS,
    progress: {...progress, isStreakAtRisk: false},
    dailyQuiz: {...dailyQuiz, state: 'finished', correctCount: 8, score: 132},
    unfinishedMatch: {
      id: 'match',
      mode: 'competitive',
      questionCount: 10,
      answeredCount: 6,
      score: 80,
      startedAt: dailyQuiz.endsAt,
    },
  }),
  'hard-data': home => ({
    trailers: home.trailers.map(trailer => ({
      ...trailer,
      title: removeArtwork(trailer.title),
    })),
    weekReleases: [],
    trending: home.trending.map(removeArtwork),
    todayReleases: home.trending.slice(0, 1).map(removeArtwork),
    lastTitle: removeArtwork(home.trending[0]),
    dailyQuiz: {...home.dailyQuiz, state: 'paused', answeredCount: 4},
  }),
};

test.beforeEach(({device}) => device.signIn(DEMO_EMAIL));

test('home', async ({device, fontScale, translate, captureScreen}) => {
  await device.getButton(translate('home:feed.whereToWatch')).waitFor();
  await captureScreen('home');
  const pageCount = fontScale > 1 ? 5 : 4;
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber++) {
    await scrollPage(device.page, 640);
    await captureScreen(`home-page-${pageNumber}`);
  }
  await captureQueryStates(
    {device, translate, captureScreen},
    {name: 'home', path: '', apiPath: '/home'},
  );
});

test('home variants', async ({device, translate, captureScreen}) => {
  for (const [name, getChanges] of Object.entries(HOME_VARIANTS)) {
    await editResponse(device.page, '/home', getChanges);
    await Promise.all([
      device.page.waitForResponse('**/api/home'),
      device.openApp(),
    ]);
    await device.getText(translate('quiz:mode.daily')).waitFor();
    await captureScreen(`home-${name}`);
  }
  await scrollPage(device.page, 560);
  await captureScreen('home-hard-data-page-2');
});

test('story', async ({device, translate, captureScreen}) => {
  await device.openApp(`story/${STORY_ID}`);
  await device.getText(translate('story:mentionedTitles')).waitFor();
  await captureScreen('story');
  await scrollPage(device.page, 600);
  await captureScreen('story-body');
  await scrollPage(device.page, 10_000);
  await captureScreen('story-end');
  await device.openApp('story/retracted');
  await device.getText(translate('story:unavailable')).waitFor();
  await captureScreen('story-unavailable');
  await captureQueryStates(
    {device, translate, captureScreen},
    {name: 'story', path: `story/${STORY_ID}`, apiPath: `/stories/${STORY_ID}`},
  );
});

for (const [name, emptyMessageKey] of Object.entries({
  releases: 'home:releases.empty',
  stories: 'story:empty',
  notifications: 'notifications:empty',
})) {
  test(name, async ({device, translate, captureScreen}) => {
    await captureQueryStates(
      {device, translate, captureScreen},
      {name, path: name, apiPath: `/${name}`},
    );
    await device.openApp(name);
    await device.getButton(/, /).first().waitFor();
    await captureScreen(name);
    await editResponse(device.page, `/${name}`, () => ({
      items: [],
      nextCursor: null,
    }));
    await device.openApp(name);
    await device.getText(translate(emptyMessageKey)).waitFor();
    await captureScreen(`${name}-empty`);
  });
}
