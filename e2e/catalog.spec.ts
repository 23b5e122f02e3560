import type {Device} from './support/Device.js';
import {expect, test} from './support/fixtures.js';

async function typeQuery(device: Device, query: string) {
  await device.page.getByRole('textbox').fill(query);
}

async function expectTitleScreen(device: Device, name: string) {
  await expect(
    device.page.getByRole('heading', {name, exact: true}),
  ).toBeVisible();
  await expect(device.page).toHaveURL(/\/title\//);
}

async function expectOnlyViewedTitleOffline(device: Device) {
  await typeQuery(device, 'CIDADE de deus');
  await expect(device.getText(/^Resultados offline/)).toBeVisible();
  await expect(device.getButton('Cidade de Deus, 2002')).toBeVisible();

  await typeQuery(device, 'central do brasil');
  await expect(
    device.getText('Nada entre os títulos que você já abriu'),
  ).toBeVisible();
  await expect(device.getButton('Central do Brasil, 1998')).toBeHidden();
}

test.beforeEach(async ({device}) => {
  await device.signIn();
  await device.openTab('Buscar');
});

test('check 12: offline search finds a viewed title and no other, also after a restart', async ({
  device,
}) => {
  await typeQuery(device, 'central do brasil');
  await expect(device.getButton('Central do Brasil, 1998')).toBeVisible();
  await typeQuery(device, 'cidade de deus');
  await device.pressButton('Cidade de Deus, 2002');
  await expectTitleScreen(device, 'Cidade de Deus');
  await device.pressButton('Voltar');

  await device.setOnline(false);
  await expectOnlyViewedTitleOffline(device);

  await device.openApp('search');
  await expectOnlyViewedTitleOffline(device);
});

test('a misspelled query finds its titles, and a filter narrows them', async ({
  device,
}) => {
  await typeQuery(device, 'poderozo chefao');
  await expect(device.getButton(/^O Poderoso Chefão.*, 1974$/)).toBeVisible();

  await device.pressButton('Ano');
  await device.page.getByRole('radio', {name: '1972'}).click();

  await expect(device.getButton(/^O Poderoso Chefão/)).toHaveCount(1);
  await expect(device.getButton('O Poderoso Chefão, 1972')).toBeVisible();
});

test('the franchise index leads to its titles in release order', async ({
  device,
}) => {
  await device.pressButton('Franquias');
  await device.pressButton(/^O Senhor dos Anéis, 3 títulos/);

  await expect(device.getButton(/^O Senhor dos Anéis:/)).toHaveText([
    /2001/,
    /2002/,
    /2003/,
  ]);
  await device.pressButton(/As Duas Torres/);
  await expectTitleScreen(device, 'O Senhor dos Anéis: As Duas Torres');
});

test('a person found by name leads to a title in their filmography', async ({
  device,
}) => {
  await typeQuery(device, 'fernanda monte');
  await device.pressButton('Fernanda Montenegro');

  await expect(device.getText('97 anos')).toBeVisible();
  await device.pressButton(/^Central do Brasil, 1998 • /);
  await expectTitleScreen(device, 'Central do Brasil');
});

test('a service’s search finds only what that service streams', async ({
  device,
}) => {
  await device.openApp('service/netflix');
  await device.pressButton('Buscar na Netflix');

  await typeQuery(device, 'pagador de promessas');
  await expect(
    device.getText(/^“pagador.* não está na assinatura Netflix/),
  ).toBeVisible();
  await typeQuery(device, 'pousando');
  await device.pressButton('Pousando no Amor, 2019');
  await expectTitleScreen(device, 'Pousando no Amor');
});
