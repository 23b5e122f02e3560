import {screen} from '@testing-library/react-native';
import {
  CITY_OF_GOD,
  createFilmographyTitle,
  createPersonDetails,
} from '@dev/fake-api/factories/browseFactories';
import {renderApp} from '@dev/testing/renderApp';
import {chooseOption, pressButton} from '@dev/testing/userActions';

const renderPerson = (overrides = {}) =>
  renderApp({
    path: 'search/person/6384',
    routes: {'GET /people/:id': () => createPersonDetails(overrides)},
  });

it('shows the birthday, the age and the birthplace', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    now: new Date('2027-01-13T15:00:00Z'),
  });

  await renderPerson();

  expect(await screen.findByText('2 de set. de 1964')).toBeOnTheScreen();
  expect(screen.getByText('62 anos')).toBeOnTheScreen();
  expect(screen.getByText('Beirute, Líbano')).toBeOnTheScreen();
});

it('stops counting the age at the date of death', async () => {
  await renderPerson({birthday: '1979-04-04', deathday: '2008-01-22'});

  expect(await screen.findByText('28 anos')).toBeOnTheScreen();
});

it('opens a title from its credit', async () => {
  await renderPerson();

  await pressButton('Matrix, 1999 • Neo');

  expect(await screen.findByText(/^Um hacker descobre/)).toBeOnTheScreen();
});

it('lists the titles of the chosen role', async () => {
  await renderPerson({
    filmography: [
      {role: 'cast', titles: [createFilmographyTitle()]},
      {role: 'director', titles: [createFilmographyTitle(CITY_OF_GOD)]},
    ],
  });

  await chooseOption('Direção · 1');

  expect(await screen.findByText('Cidade de Deus')).toBeOnTheScreen();
  expect(screen.queryByText('Matrix')).not.toBeOnTheScreen();
});

it('names a year once above the titles that share it', async () => {
  const titles = [2003, 2003, 1999].map((year, index) =>
    createFilmographyTitle({id: `movie:${index}`, year}),
  );

  await renderPerson({filmography: [{role: 'cast', titles}]});

  expect(
    await screen.findAllByText('2003', {includeHiddenElements: true}),
  ).toHaveLength(1);
});

it('mounts only the first rows of 400 credits', async () => {
  const titles = Array.from({length: 400}, (_, index) =>
    createFilmographyTitle({id: `movie:${index}`}),
  );

  await renderPerson({filmography: [{role: 'cast', titles}]});

  expect((await screen.findAllByText('Matrix')).length).toBeLessThan(100);
});

it('offers a search when only the name is known', async () => {
  await renderPerson({
    biography: null,
    birthday: null,
    birthplace: null,
    filmography: [],
  });

  expect(
    await screen.findByRole('button', {name: 'Buscar no catálogo'}),
  ).toBeOnTheScreen();
});
