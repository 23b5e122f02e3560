import {
  advanceMatch,
  answerQuestion,
  findServedCorrectIndex,
  getOptions,
  playMatch,
} from '../support/quiz.js';
import {captureQueryStates} from './captureQueryStates.js';
import {DEMO_EMAIL, test} from './fixtures.js';

const startsWith = (text: string) => new RegExp(`^${text}`);

test('daily quiz', async ({device, server, translate, captureScreen}) => {
  const {page} = device;
  await device.signIn(DEMO_EMAIL);
  await device.openTab(translate('tabs.PlayTab'));
  await page.locator('img:visible').first().waitFor();
  await captureScreen('play-hub');

  await device.pressButton(translate('quiz:daily.action.unplayed'));
  await getOptions(device).first().waitFor();
  await answerQuestion(
    device,
    ((await findServedCorrectIndex(server)) + 1) % 4,
  );
  await captureScreen('match-wrong');
  await device.pressButton(translate('quiz:match.leave'));
  await captureScreen('match-pause');
  await device.pressButton(translate('quiz:match.pause.confirm'));
  await device.getButton(translate('quiz:daily.action.paused')).waitFor();
  await captureScreen('play-hub-daily-paused');

  await device.pressButton(translate('quiz:daily.action.paused'));
  await playMatch(device, () => findServedCorrectIndex(server));
  await device.getButton(translate('quiz:result.share')).waitFor();
  await captureScreen('result');
  await device.pressButton(translate('quiz:result.share'));
  await captureScreen('result-share');
  await device.pressButton(translate('close'));
  await device.pressButton(translate('quiz:result.review'));
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen('answer-review');
  await device.pressButton(translate('quiz:report.open'));
  await captureScreen('report-question');

  await device.openApp('play');
  await device.getButton(translate('quiz:daily.action.finished')).waitFor();
  await captureScreen('play-hub-daily-finished');
  await device
    .getButton(startsWith(translate('quiz:hub.trophies')))
    .evaluate(button => button.scrollIntoView());
  await captureScreen('play-hub-end');
});

test('timed matches', async ({device, server, translate, captureScreen}) => {
  const {page} = device;
  await device.signIn(DEMO_EMAIL);
  await device.openTab(translate('tabs.PlayTab'));
  await device.pressButton(startsWith(translate('quiz:mode.competitive')));
  await getOptions(device).first().waitFor();
  await answerQuestion(device, await findServedCorrectIndex(server));
  await captureScreen('match-correct');
  await advanceMatch(device);
  await captureScreen('match');
  await device.setOnline(false);
  await getOptions(device).first().click();
  await device.getText(translate('quiz:match.failedRequest.answer')).waitFor();
  await captureScreen('match-offline');
  await device.setOnline(true);

  await device.openApp('play');
  await device.pressButton(startsWith(translate('quiz:mode.quote')));
  await getOptions(device).first().waitFor();
  await captureScreen('match-famous-line');
  await page.clock.fastForward(30_000);
  await device.getText(translate('quiz:match.verdict.timeout')).waitFor();
  await captureScreen('match-famous-line-timeout');
  await device.pressButton(translate('quiz:match.leave'));
  await captureScreen('match-quit');
  await device.pressButton(translate('quiz:match.quit.confirm'));
  await page.waitForURL(/result$/);
  await captureScreen('result-abandoned');

  const matchId = page.url().split('/').at(-2);
  await captureQueryStates(
    {device, translate, captureScreen},
    {
      name: 'result',
      path: `play/match/${matchId}/result`,
      apiPath: `/matches/${matchId}`,
    },
  );
});

test('builder', async ({device, translate, captureScreen}) => {
  const {page} = device;
  await device.signIn();
  await captureQueryStates(
    {device, translate, captureScreen},
    {name: 'quiz-builder', path: 'play/quiz-builder', apiPath: '/quiz-scopes'},
  );
  for (const scope of ['genre', 'decade', 'watched', 'title']) {
    await page
      .getByRole('radio', {name: translate(`quiz:builder.scope.${scope}`)})
      .click();
    await page
      .getByRole('progressbar', {name: translate('loading')})
      .waitFor({state: 'hidden'});
    await captureScreen(`quiz-builder-${scope}`);
  }
  await device.openApp('play/quiz-builder?titleId=movie:603');
  await page.getByRole('slider').waitFor();
  await captureScreen('quiz-builder-title-selected');
});

test('hub without data', async ({device, translate, captureScreen}) => {
  const {page} = device;
  await page.route('**/api/play', () => {});
  await device.signIn();
  await device.openTab(translate('tabs.PlayTab'));
  await captureScreen('play-hub-loading');
  await device.setOnline(false);
  await device.openApp('play');
  await device.getText(translate('quiz:hub.offline')).waitFor();
  await captureScreen('play-hub-offline');
});

test('guest practice', async ({device, translate, captureScreen}) => {
  await device.openApp();
  await device.pressButton(translate('auth:continueAsGuest'));
  await captureScreen('play-hub-guest');
  await device.pressButton(startsWith(translate('quiz:mode.practice')));
  await getOptions(device).first().waitFor();
  await captureScreen('match-practice');
  await playMatch(device);
  await captureScreen('result-guest');
  await device
    .getButton(translate('quiz:result.playAgain'))
    .evaluate(button => button.scrollIntoView({block: 'end'}));
  await captureScreen('result-guest-end');
});
