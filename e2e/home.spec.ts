import {expect, test} from './support/fixtures.js';

test('the last title follows the user to a second device', async ({
  device,
  secondDevice,
}) => {
  await device.signIn();
  await Promise.all([
    device.page.waitForResponse('**/api/resume'),
    device.openApp('title/movie:603'),
  ]);

  await secondDevice.signIn();
  await secondDevice.pressButton(/^Continue de onde parou: Matrix,/);

  await expect(
    secondDevice.page.getByRole('heading', {name: 'Matrix', exact: true}),
  ).toBeVisible();
});

test('a story published with SQL appears, and its link opens the title', async ({
  device,
  server,
}) => {
  const {page} = device;
  await server.database.$client.query(
    `INSERT INTO stories (id, title, body, published_at)
     VALUES ('bala', 'O tempo de uma bala', 'Tudo começa [neste filme](title:movie:603).', $1)`,
    [server.clock.getCurrentTime()],
  );
  await device.signIn();
  await device.getText('Quiz do dia').hover();
  await page.mouse.wheel(0, 1400);

  await device.pressButton(/^O tempo de uma bala/);
  await page.getByRole('link', {name: 'neste filme'}).click();

  await expect(
    page.getByRole('heading', {name: 'Matrix', exact: true}),
  ).toBeVisible();
});

test('a swipe of any speed moves the feed by one trailer', async ({device}) => {
  const {page} = device;
  const player = page.getByTestId(/trailer-player/);
  await device.signIn();
  const firstPlayerId = await player.getAttribute('data-testid');

  await page.mouse.move(340, 180);
  await page.mouse.down();
  await page.mouse.move(40, 180, {steps: 10});
  await page.mouse.up();

  await expect(device.getButton(/Este é o 2 de/)).toBeVisible();
  expect(await player.getAttribute('data-testid')).not.toBe(firstPlayerId);
  await expect(player).toBeInViewport({ratio: 1});
});
