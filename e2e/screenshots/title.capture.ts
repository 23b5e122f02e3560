import type {Page} from '@playwright/test';
import {scrollToHeading} from '../support/scrollToHeading.js';
import {captureQueryStates} from './captureQueryStates.js';
import {DEMO_EMAIL, test} from './fixtures.js';
import {EMPTY_TITLE, OVERSIZED_TITLE} from './titleHardData.js';

const MOVIE_PATH = 'title/movie:603';
const MOVIE_API_PATH = '/titles/movie:603';
const SERIES_PATH = 'title/series:1396';
const SERIES_API_PATH = '/titles/series:1396';

async function overrideResponse(
  page: Page,
  apiPath: string,
  overrides: object,
) {
  await page.route(
    url => decodeURIComponent(url.pathname) === `/api${apiPath}`,
    async route => {
      const response = await route.fetch();
      await route.fulfill({json: {...(await response.json()), ...overrides}});
    },
  );
}

test.beforeEach(({device}) => device.signIn(DEMO_EMAIL));

test('title of a movie', async ({device, translate, captureScreen}) => {
  const {page} = device;
  await device.openApp('title/movie:598');
  await device.getText(translate('title:offers.credit')).waitFor();
  await captureScreen('title');
  await scrollToHeading(page, translate('title:offers.heading'));
  await captureScreen('title-offers');
  await device
    .getButton(new RegExp(translate('title:quiz.heading')))
    .evaluate(element =>
      element.scrollIntoView({block: 'center', container: 'nearest'}),
    );
  await captureScreen('title-overview');
  await scrollToHeading(page, translate('title:trivia.heading'));
  await captureScreen('title-awards');

  await device.openApp(MOVIE_PATH);
  await device.getText(translate('title:offers.credit')).waitFor();
  await captureScreen('title-trailer');
  await scrollToHeading(page, translate('title:credits.cast'));
  await captureScreen('title-cast');
  await scrollToHeading(page, translate('title:franchise.heading'));
  await captureScreen('title-franchise');
  await scrollToHeading(page, translate('title:facts.heading'));
  await captureScreen('title-recommendations');
});

test('title sheets', async ({
  device,
  translate,
  captureScreen,
  saveSharedImage,
}) => {
  const {page} = device;
  const review = page.getByLabel(translate('rating:review.label'));
  await overrideResponse(page, MOVIE_API_PATH, {viewer: EMPTY_TITLE.viewer});
  await device.openApp(MOVIE_PATH);
  await device.pressButton(translate('title:actions.rate'));
  await captureScreen('rating-empty');

  await page.getByRole('radio').nth(3).click();
  await review.fill('Ainda impressiona a cada revisão. '.repeat(60));
  await captureScreen('rating-too-long');

  await review.fill('Ainda impressiona a cada revisão.');
  await device.pressButton(translate('close'));
  await captureScreen('rating-discard');

  await page.route('**/api/ratings', route => route.abort());
  await device.pressButton(translate('rating:discard.cancel'));
  await device.pressButton(translate('save'));
  await device.pressButton(translate('title:actions.editRating'));
  await captureScreen('rating-edit');

  await device.pressButton(translate('close'));
  await device.pressButton(translate('title:share.heading'));
  await captureScreen('title-share');
  await saveSharedImage('title-share-image');
});

test('title of a series', async ({device, translate, captureScreen}) => {
  await device.openApp(SERIES_PATH);
  await scrollToHeading(device.page, translate('title:seasons.heading'));
  await device.getText(/^Piloto?$/).waitFor();
  await captureScreen('title-episodes');

  await device.pressButton(
    translate('title:seasons.seeAll', {episodeCount: 7}),
  );
  await captureScreen('season');

  await device.openApp('title/series:45815/season/1');
  await device.getText(/^179/).waitFor();
  await captureScreen('season-long');
});

test('cast, gallery and video', async ({device, translate, captureScreen}) => {
  await device.openApp(`${MOVIE_PATH}/cast`);
  await device.getText('Keanu Reeves').waitFor();
  await captureScreen('cast');

  await device.openApp(`${MOVIE_PATH}/gallery/2`);
  await device.page.getByRole('radio', {checked: true}).waitFor();
  await captureScreen('gallery');

  await device.openApp(MOVIE_PATH);
  await device.pressButton(translate('title:playTrailer'));
  await device.getButton(translate('title:videos.openInYouTube')).waitFor();
  await captureScreen('video');
});

test('video that cannot play', async ({device, translate, captureScreen}) => {
  await overrideResponse(device.page, MOVIE_API_PATH, {
    videos: [
      {
        youtubeKey: 'unavailable',
        type: 'trailer',
        name: 'Matrix | Trailer',
        language: 'pt',
      },
    ],
  });
  await device.openApp(`${MOVIE_PATH}/video/unavailable`);
  await device.getText(translate('title:videos.failed')).waitFor();
  await captureScreen('video-failed');
});

test('title with no data', async ({device, translate, captureScreen}) => {
  await overrideResponse(device.page, MOVIE_API_PATH, EMPTY_TITLE);
  await device.openApp(MOVIE_PATH);
  await device.getText(translate('title:offers.empty')).waitFor();
  await captureScreen('title-empty');

  await device.pressButton(translate('title:share.heading'));
  await captureScreen('title-share-empty');

  for (const path of ['cast', 'gallery/0', 'video/trailer']) {
    await device.openApp(`${MOVIE_PATH}/${path}`);
    await device.getButton(translate('title:openTitle')).waitFor();
    await captureScreen(`${path.split('/')[0]}-empty`);
  }
});

test('title with oversized data', async ({
  device,
  translate,
  captureScreen,
}) => {
  const {page} = device;
  await overrideResponse(page, SERIES_API_PATH, OVERSIZED_TITLE);
  await overrideResponse(page, `${SERIES_API_PATH}/seasons/30`, {episodes: []});
  await device.openApp(SERIES_PATH);
  await device.getText(translate('title:offers.credit')).waitFor();
  await captureScreen('title-hard');

  await device.pressButton(translate('title:playTrailer'));
  await device.getText(translate('title:videos.more')).waitFor();
  await captureScreen('video-hard');

  await device.openApp(`${SERIES_PATH}/cast`);
  await device.getText(/^400/).waitFor();
  await captureScreen('cast-hard');

  await device.openApp(`${SERIES_PATH}/season/30`);
  await device.getText(translate('title:seasons.empty')).waitFor();
  await captureScreen('season-empty');
});

for (const queryScreen of [
  {name: 'title', path: MOVIE_PATH, apiPath: MOVIE_API_PATH},
  {name: 'cast', path: `${MOVIE_PATH}/cast`, apiPath: MOVIE_API_PATH},
  {name: 'gallery', path: `${MOVIE_PATH}/gallery/0`, apiPath: MOVIE_API_PATH},
  {name: 'video', path: `${MOVIE_PATH}/video/trailer`, apiPath: MOVIE_API_PATH},
  {
    name: 'season',
    path: `${SERIES_PATH}/season/1`,
    apiPath: `${SERIES_API_PATH}/seasons/1`,
  },
]) {
  test(`${queryScreen.name} query states`, ({
    device,
    translate,
    captureScreen,
  }) => captureQueryStates({device, translate, captureScreen}, queryScreen));
}
