import {readFile} from 'node:fs/promises';
import {insertTitle} from '../server/test/catalogFactories.js';
import {expect, test} from './support/fixtures.js';
import {scrollToHeading} from './support/scrollToHeading.js';

const MOVIE_PATH = 'title/movie:603';

function readPngHeader(bytes: Buffer) {
  return {
    format: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  };
}

test.beforeEach(({device}) => device.signIn());

test('a deep link opens the title', async ({device}) => {
  await device.openApp(MOVIE_PATH);

  await expect(
    device.page.getByRole('heading', {name: 'Matrix'}),
  ).toBeVisible();
  await expect(device.getButton('HBO Max')).toBeVisible();
});

test("a series' first view is one request", async ({device}) => {
  const requestUrls: string[] = [];
  device.page.on('request', request => requestUrls.push(request.url()));

  await Promise.all([
    device.page.waitForResponse('**/api/resume'),
    device.openApp('title/series:1396'),
  ]);
  await device.getButton('Ver tudo: Elenco').waitFor();

  expect(requestUrls.filter(url => url.includes('/api/titles/'))).toHaveLength(
    1,
  );
});

test('a series lists its episodes', async ({device}) => {
  await device.openApp('title/series:1396');
  await scrollToHeading(device.page, 'Episódios');

  await device.pressButton('Ver os 7 episódios');

  await expect(device.getText('Episódio 4')).toBeVisible();
  await expect(device.getText('Piloto')).toBeVisible();
});

test('the shared image is a 1080×1920 PNG', async ({device}) => {
  await device.openApp(MOVIE_PATH);
  await device.pressButton('Compartilhar');

  const [download] = await Promise.all([
    device.page.waitForEvent('download', {timeout: 60_000}),
    device.pressButton('Compartilhar imagem'),
  ]);

  expect(readPngHeader(await readFile(await download.path()))).toEqual({
    format: 'PNG',
    width: 1080,
    height: 1920,
  });
});

test('favorite and watched reach a second device', async ({
  device,
  secondDevice,
}) => {
  await device.openApp(MOVIE_PATH);
  await device.page.getByRole('checkbox', {name: 'Favorito'}).click();
  await device.page.getByRole('checkbox', {name: 'Já assisti'}).click();
  await device.getText('+5 XP').waitFor();

  await secondDevice.signIn();
  await secondDevice.openApp(MOVIE_PATH);

  const {page} = secondDevice;
  await expect(page.getByRole('checkbox', {name: 'Favorito'})).toBeChecked();
  await expect(page.getByRole('checkbox', {name: 'Já assisti'})).toBeChecked();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('the release date keeps its day', async ({device, server}) => {
      const titleId = await insertTitle(server.database, {
        releaseDateBR: '2027-01-21',
      });

      await device.openApp(`title/${titleId}`);

      await expect(
        device.getText('Estreia no Brasil em 21 de janeiro de 2027'),
      ).toBeVisible();
    });
  });
}
