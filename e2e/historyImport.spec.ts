import {readFile} from 'node:fs/promises';
import type {Device} from './support/Device.js';
import {expect, test} from './support/fixtures.js';
import {createLetterboxdArchive, pickFile} from './support/historyFiles.js';

async function importFile(device: Device, file = createLetterboxdArchive()) {
  await pickFile(device, 'Escolher arquivos', file);
  await device.pressButton('Importar 6 títulos');
  await expect(device.getText('Importação concluída')).toBeVisible();
}

async function exportCsv(device: Device) {
  await device.openApp('account-data');
  const pendingDownload = device.page.waitForEvent('download');
  await device.pressButton('Exportar CSV');
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

test('a Letterboxd archive and its resolved rows reach Profile and the watchlist', async ({
  device,
}) => {
  await device.signIn();
  await device.openTab('Perfil');
  await device.pressButton('Ajustes');
  await device.pressButton('Importar histórico');

  await importFile(device);
  await device.pressButton('Senna, 1 sugestão');
  await device.pressButton('Senna, 2010');
  await expect(device.page.getByRole('dialog')).toBeHidden();
  await device.pressButton(/^Carandirú: O Filme/);
  await device.page.getByRole('dialog').locator('input').fill('carandiru');
  await device.pressButton('Carandiru, 2003');

  await expect(device.getText('8 títulos chegaram à sua conta.')).toBeVisible();
  await device.pressButton('Voltar');
  await device.pressButton('Voltar');
  await expect(device.getButton(/6 assistidos/)).toBeVisible();
  await device.openTab('Lista');
  await expect(device.getText('Bacurau').first()).toBeVisible();
  await expect(device.getText('Aquarius').first()).toBeVisible();
});

test('the CSV export imports into another account with nothing lost', async ({
  device,
  secondDevice,
}) => {
  await device.signIn();
  await device.openApp('history-import');
  await importFile(device);
  const exportedFile = await exportCsv(device);

  await secondDevice.signIn('bia@example.com');
  await secondDevice.openApp('history-import');
  await importFile(secondDevice, exportedFile);

  const csv = (await exportCsv(secondDevice)).buffer.toString();
  expect(csv).toContain('"Inesquecível"');
  expect(csv).toBe(exportedFile.buffer.toString());
});
