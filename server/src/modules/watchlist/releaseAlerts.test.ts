import {expect, it} from 'vitest';
import {insertTitle, setOffers} from '../../../test/catalogFactories.js';
import {MINUTE_MS, signInDevice} from '../../../test/libraryFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';
import {titles} from '../../db/schema/catalog.js';
import {addDays, toBrazilDate} from '../../time/brazilDate.js';

const server = await setUpTestServer();
const {database, clock} = server;
const TITLE_ID = 'movie:1';

async function listUpcomingTitle(dates, deviceOptions = {}) {
  const phone = await signInDevice(server, {
    enabledTypes: ['release'],
    ...deviceOptions,
  });
  await insertTitle(database, {id: TITLE_ID, name: 'Aurora', ...dates});
  await phone.addTitle(TITLE_ID).expect(200);
  return phone;
}

async function runDailyJobs(startDate, endDate = startDate) {
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    clock.setTime(`${date}T10:00:00-03:00`);
    await server.runJob('check-availability');
  }
}

async function listAlertDates(phone) {
  const alerts = await phone.listNotifications();
  return alerts.map(alert => toBrazilDate(new Date(alert.createdAt))).reverse();
}

it('alerts seven days before and on the Brazilian release, not for the festival premiere', async () => {
  const phone = await listUpcomingTitle({
    releaseDate: '2026-10-05',
    releaseDateBR: '2027-02-11',
  });

  await runDailyJobs('2027-02-03', '2027-02-12');

  expect(await listAlertDates(phone)).toEqual(['2027-02-04', '2027-02-11']);
});

it('sends no alert for a title with only a foreign release date', async () => {
  const phone = await listUpcomingTitle({releaseDate: '2027-01-13'});

  await runDailyJobs('2027-01-12', '2027-01-13');

  expect(await listAlertDates(phone)).toEqual([]);
});

it('sends no alert while the release toggle is off', async () => {
  const phone = await listUpcomingTitle(
    {releaseDateBR: '2027-01-13'},
    {enabledTypes: ['availability']},
  );

  await runDailyJobs('2027-01-12', '2027-01-13');

  expect(await listAlertDates(phone)).toEqual([]);
});

it.each([
  [
    'pt',
    'Aurora estreia em 1º de fevereiro.',
    'Aurora estreou em 1º de fevereiro.',
  ],
  ['en', 'Aurora premieres on February 1.', 'Aurora premiered on February 1.'],
  [
    'es',
    'Aurora se estrena el 1 de febrero.',
    'Aurora se estrenó el 1 de febrero.',
  ],
])(
  'states the date in both alerts in %s',
  async (locale, advanceBody, releaseDayBody) => {
    const phone = await listUpcomingTitle(
      {releaseDateBR: '2027-02-01'},
      {locale},
    );

    await runDailyJobs('2027-01-31', '2027-02-01');

    expect(await phone.listNotifications()).toMatchObject([
      {body: releaseDayBody},
      {body: advanceBody},
    ]);
  },
);

it('alerts on the 24th when the release moves there from the 25th', async () => {
  const phone = await listUpcomingTitle({releaseDateBR: '2027-01-25'});
  await runDailyJobs('2027-01-18');
  await database.update(titles).set({releaseDateBR: '2027-01-24'});

  await runDailyJobs('2027-01-23', '2027-01-25');

  expect(await listAlertDates(phone)).toEqual(['2027-01-18', '2027-01-24']);
});

it('repeats the advance alert after the release moves more than seven days away', async () => {
  const phone = await listUpcomingTitle({releaseDateBR: '2027-01-25'});
  await runDailyJobs('2027-01-18');
  await database.update(titles).set({releaseDateBR: '2027-01-27'});

  await runDailyJobs('2027-01-19', '2027-01-21');

  expect(await listAlertDates(phone)).toEqual(['2027-01-18', '2027-01-20']);
});

it('repeats no alert after a removal is undone', async () => {
  const phone = await listUpcomingTitle({releaseDateBR: '2027-01-25'});
  await runDailyJobs('2027-01-18');
  await phone.removeTitle(TITLE_ID);
  clock.advanceTime(MINUTE_MS);
  await phone.addTitle(TITLE_ID);

  await runDailyJobs('2027-01-24', '2027-01-25');

  expect(await listAlertDates(phone)).toEqual(['2027-01-18', '2027-01-25']);
});

it('sends one notification for a title that premieres on a service', async () => {
  const phone = await listUpcomingTitle(
    {releaseDateBR: '2027-01-25'},
    {enabledTypes: ['release', 'availability']},
  );
  await setOffers(database, TITLE_ID, ['netflix']);

  await runDailyJobs('2027-01-25');

  expect(await phone.listNotifications()).toMatchObject([
    {body: 'Aurora chegou à Netflix.\nAurora estreou em 25 de janeiro.'},
  ]);
});
