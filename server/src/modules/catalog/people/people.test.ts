import {describe, expect, it} from 'vitest';
import {
  insertCredit,
  insertPerson,
  insertTitle,
} from '../../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {listBirthdays} from './listBirthdays.js';

const {database, signIn} = await setUpTestServer();

describe('GET /people/:id', () => {
  async function getPerson(personId) {
    const {api} = await signIn();
    return (await api.get(`/people/${personId}`)).body;
  }

  async function insertCreditedTitle(personId, role, overrides) {
    const titleId = await insertTitle(database, overrides);
    await insertCredit(database, {titleId, personId, role});
  }

  it("returns the biography in the user's language", async () => {
    const personId = await insertPerson(database, {
      biography: {pt: 'Atriz.', en: 'Actress.', es: 'Actriz.'},
    });

    expect(await getPerson(personId)).toMatchObject({biography: 'Atriz.'});
  });

  it.each([
    ['Recife, Pernambuco, Brazil', 'Recife, Pernambuco, Brasil'],
    ['Cincinnati, Ohio, USA', 'Cincinnati, Ohio, Estados Unidos'],
    ['Moscow,Russia ', 'Moscow,Rússia'],
    ['South Korea', 'Coreia do Sul'],
    ['Los Angeles, CA', 'Los Angeles, CA'],
    [null, null],
  ])(
    'returns the birthplace %j as %j in Portuguese',
    async (stored, expected) => {
      const personId = await insertPerson(database, {birthplace: stored});

      expect(await getPerson(personId)).toMatchObject({birthplace: expected});
    },
  );

  it('groups the filmography by role and sorts it by year', async () => {
    const personId = await insertPerson(database);
    await insertCreditedTitle(personId, 'cast', {year: 2005});
    for (const year of [1998, null, 2024]) {
      await insertCreditedTitle(personId, 'director', {year});
    }

    const {filmography} = await getPerson(personId);

    expect(filmography).toMatchObject([
      {role: 'director', titles: [{year: 2024}, {year: 1998}, {year: null}]},
      {role: 'cast', titles: [{year: 2005}]},
    ]);
  });

  it('omits a title deleted upstream', async () => {
    const personId = await insertPerson(database);
    await insertCreditedTitle(personId, 'cast', {deletedAt: new Date(0)});

    expect(await getPerson(personId)).toMatchObject({filmography: []});
  });
});

describe('listBirthdays', () => {
  it('lists today first, then the coming days across New Year', async () => {
    for (const birthday of ['1980-01-02', '1980-12-29', '1980-12-30']) {
      await insertPerson(database, {birthday});
    }

    expect(await listBirthdays(database, '2026-12-30')).toMatchObject([
      {date: '2026-12-30', age: 46},
      {date: '2027-01-02', age: 47},
    ]);
  });

  it.each([
    ['2027-02-27', '2027-03-01'],
    ['2027-03-01', '2027-03-01'],
    ['2028-02-27', '2028-02-29'],
  ])('on %s, dates a 29 February birthday %s', async (today, expectedDate) => {
    await insertPerson(database, {birthday: '1980-02-29'});

    expect(await listBirthdays(database, today)).toMatchObject([
      {date: expectedDate},
    ]);
  });

  it('omits people who have died or are too old to be alive', async () => {
    await insertPerson(database, {
      birthday: '1950-01-11',
      deathday: '2020-05-01',
    });
    await insertPerson(database, {birthday: '1890-01-11'});

    expect(await listBirthdays(database, '2027-01-11')).toEqual([]);
  });
});
