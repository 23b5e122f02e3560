import type {Page, Route} from '@playwright/test';
import {createLetterboxdArchive, pickFile} from '../support/historyFiles.js';
import {test} from './fixtures.js';

/** Leaves the next matching request unanswered. The returned function resolves to its route. */
async function holdRequest(
  page: Page,
  urlPattern: string,
): Promise<() => Promise<Route>> {
  let onRoute: (route: Route) => void;
  const heldRoute = new Promise<Route>(resolve => {
    onRoute = resolve;
  });
  await page.route(urlPattern, route => onRoute(route), {times: 1});
  return () => heldRoute;
}

test.beforeEach(({device}) => device.signIn());

test('history import', async ({device, translate, captureScreen}) => {
  const {page} = device;
  const pickLabel = translate('history:selection.pickFiles');
  await device.openApp('history-import');
  await device.getButton(pickLabel).waitFor();
  await captureScreen('history-import');
  await page
    .getByRole('link', {name: /Letterboxd/})
    .evaluate(link => link.scrollIntoView());
  await captureScreen('history-import-end');

  const getPreviewRoute = await holdRequest(page, '**/history-import/preview');
  await pickFile(device, pickLabel, createLetterboxdArchive());
  await device.getText(translate('history:analysis.heading')).waitFor();
  await captureScreen('history-import-loading');

  await (await getPreviewRoute()).continue();
  const confirmLabel = translate('history:preview.confirm', {count: 6});
  await device.getButton(confirmLabel).waitFor();
  await captureScreen('history-import-preview');

  const getBatchRoute = await holdRequest(page, '**/history-import/entries');
  await device.pressButton(confirmLabel);
  await captureScreen('history-import-progress');

  await (await getBatchRoute()).abort();
  await page.getByRole('alert').waitFor();
  await captureScreen('history-import-interrupted');

  await device.pressButton(translate('history:progress.resume'));
  await device.getText(translate('history:summary.heading')).waitFor();
  await captureScreen('history-import-summary');

  await device.pressButton(
    translate('history:note.reviewTooLong.label', {count: 1}),
  );
  await captureScreen('history-import-warning');
  await device.pressButton(translate('close'));

  await device.pressButton(/^Senna/);
  await captureScreen('history-import-candidates');
  await device.pressButton(translate('history:unmatched.search'));
  await device.getButton('Senna, 2010').waitFor();
  await captureScreen('history-import-search');

  await device.pressButton('Senna, 2010');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  const restartButton = device.getButton(
    translate('history:summary.importMore'),
  );
  await restartButton.evaluate(button => button.scrollIntoView());
  await captureScreen('history-import-unmatched');

  await restartButton.click();
  await pickFile(device, pickLabel, createLetterboxdArchive());
  await device.getText(translate('history:preview.nothingNew')).waitFor();
  await captureScreen('history-import-nothing-new');
});

test('history import problems', async ({device, translate, captureScreen}) => {
  const pickLabel = translate('history:selection.pickFiles');
  await device.openApp('history-import');
  await pickFile(device, pickLabel, {
    name: 'watched.csv',
    buffer: Buffer.from('Bacurau,2019\n'.repeat(30_000)),
  });
  await device.getText(translate('history:fileError.tooManyRows')).waitFor();
  await captureScreen('history-import-refused');

  await device.setOnline(false);
  await pickFile(device, pickLabel, {
    name: 'meus-filmes.csv',
    buffer: Buffer.from('Date;Name;Year\n05/03/2024;Filme caseiro;2019'),
  });
  await device.getButton(translate('retry')).waitFor();
  await captureScreen('history-import-offline');

  await device.setOnline(true);
  await device.pressButton(translate('retry'));
  await device.getText(translate('history:ambiguity.dateOrder')).waitFor();
  await captureScreen('history-import-ambiguous-dates');

  await device.pressButton(translate('history:ambiguity.dayFirst'));
  await device.getText(translate('history:ambiguity.list')).waitFor();
  await captureScreen('history-import-ambiguous-list');

  await device.pressButton(translate('history:list.watched'));
  await device.getText(translate('history:preview.noMatches')).waitFor();
  await captureScreen('history-import-no-matches');
});

test('account data', async ({device, translate, captureScreen}) => {
  const importButton = device.getButton(translate('history:heading'));
  await device.openApp('account-data');
  await importButton.waitFor();
  await captureScreen('account-data');

  await device.page.route('**/account/export/csv', route => route.abort());
  await holdRequest(device.page, '**/account/export/json');
  await device.pressButton(translate('history:export.csv.action'));
  await device.pressButton(translate('history:export.json.action'));
  await device.page.getByRole('alert').waitFor();
  await importButton.evaluate(button => button.scrollIntoView());
  await captureScreen('account-data-error-and-loading');
});
