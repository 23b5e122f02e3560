import {DEMO_EMAIL} from '../server/dev/demo/demoLogin.js';
import {addRankingPoints} from '../server/src/modules/rankings/addRankingPoints.js';
import {expect, test} from './support/fixtures.js';

const getEntry = ({page}, name) => page.getByRole('group', {name});
const getOption = ({page}, name) => page.getByRole('radio', {name});

async function recountDemoPosition({database}, period) {
  const {rows} = await database.$client.query(
    `SELECT position FROM users JOIN (
       SELECT user_id, rank() OVER (ORDER BY points DESC)::int AS position
       FROM ranking_entries WHERE period = $1
     ) entry ON entry.user_id = users.id WHERE email = $2`,
    [period, DEMO_EMAIL],
  );
  return rows[0].position;
}

async function scrollUntilVisible({page}, locator) {
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeVisible({timeout: 100});
  }).toPass({intervals: [0]});
}

async function openSettings(device) {
  await device.openTab('Perfil');
  await device.pressButton('Ajustes');
}

test('each ranking pins the exact position of the user', async ({
  device,
  server,
}) => {
  await device.signIn(DEMO_EMAIL);
  await device.openApp('play/rankings');

  for (const [label, period] of [
    ['Semana', '2027-W02'],
    ['Mês', '2027-01'],
    ['Geral', 'global'],
  ]) {
    const position = await recountDemoPosition(server, period);
    await getOption(device, label).click();
    await expect(
      getEntry(device, new RegExp(`^${position}º lugar: Você`)),
    ).toBeVisible();
  }
  await scrollUntilVisible(device, getEntry(device, /^[6-9]\dº lugar/).first());
});

test('favoriting a first title unlocks a trophy', async ({device}) => {
  await device.signIn();
  await device.openApp('title/movie:603');

  await device.page.getByLabel('Favorito', {exact: true}).click();

  await expect(device.getText(/Novo troféu: /)).toBeVisible();
  await device.openTab('Perfil');
  await expect(device.getButton('1 favorito')).toBeVisible();
  await expect(device.getButton(/Bronze, Conquistado$/)).toBeVisible();
  await device.pressButton('Ver tudo: Troféus recentes');
  await expect(
    device.page.getByRole('checkbox', {name: /^Bronze: 1 de/}),
  ).toBeVisible();
});

test('a new display name reaches another device', async ({
  device,
  secondDevice,
}) => {
  await device.signIn(DEMO_EMAIL);
  await device.openTab('Perfil');

  await device.pressButton('Editar nome: sessao.dupla');
  await device.page.getByRole('textbox').fill('Zé do Caixão');
  await device.pressButton('Salvar');

  await expect(device.getText('Zé do Caixão')).toBeVisible();
  await secondDevice.signIn(DEMO_EMAIL);
  await secondDevice.openTab('Perfil');
  await expect(secondDevice.getText('Zé do Caixão')).toBeVisible();
});

test('theme and language follow the account to another device', async ({
  device,
  secondDevice,
}) => {
  await device.signIn(DEMO_EMAIL);
  await openSettings(device);

  await getOption(device, 'Claro').click();
  await device.pressButton('Idioma, Português');
  await getOption(device, 'English').click();

  await expect(device.getButton('Language, English')).toBeVisible();
  await secondDevice.signIn(DEMO_EMAIL);
  await secondDevice.openTab('Profile');
  await secondDevice.pressButton('Settings');
  await expect(getOption(secondDevice, 'Light')).toBeChecked();
});

test('a deleted account leaves only an anonymous ranking entry', async ({
  device,
  server,
}) => {
  await device.signIn();
  const {rows} = await server.database.$client.query(
    "SELECT id FROM users WHERE email = 'ana@example.com'",
  );
  const player = {userId: rows[0].id, now: server.clock.getCurrentTime()};
  await addRankingPoints(server.database, player, 90_000);
  await openSettings(device);

  await device.pressButton('Excluir conta');
  await device.pressButton('Excluir para sempre');

  await expect(device.getButton('Receber código')).toBeVisible();
  await device.signIn();
  await device.openApp('play/rankings');
  await expect(
    getEntry(device, '1º lugar: Anônimo, 90.000 pontos'),
  ).toBeVisible();
  await expect(device.getText('Entre no ranking')).toBeVisible();
});
