import {fireEvent, screen} from '@testing-library/react-native';
import {createSeason} from '@dev/fake-api/factories/titleFactories';
import {renderTitle} from '@dev/testing/renderTitle';
import {chooseOption, pressButton} from '@dev/testing/userActions';

describe('Cast', () => {
  const cast = Array.from({length: 400}, (_, index) => ({
    id: index + 1,
    name: `Atriz ${index + 1}`,
    character: `Personagem ${index + 1}`,
    profilePath: null,
  }));

  it('mounts only the visible rows of 400 credits', async () => {
    await renderTitle({cast});

    await pressButton('Ver tudo: Elenco');

    expect(await screen.findByText('400 pessoas')).toBeOnTheScreen();
    expect((await screen.findAllByText(/^Personagem/)).length).toBeLessThan(40);
  });

  it('lists the crew with their roles', async () => {
    const crew = [
      {
        id: 9340,
        name: 'Lana Wachowski',
        profilePath: null,
        roles: ['director', 'writer'],
      },
    ];
    await renderTitle({cast, crew}, {path: 'title/movie:603/cast'});

    await chooseOption('Equipe');

    expect(await screen.findByText('Direção, Roteiro')).toBeOnTheScreen();
  });
});

describe('Season', () => {
  const series = {id: 'series:1', seasons: [createSeason(1), createSeason(2)]};
  const path = 'title/series:1/season/1';

  it('mounts only the visible rows of 179 episodes', async () => {
    await renderTitle(series, {
      path,
      routes: {
        'GET /titles/:id/seasons/:seasonNumber': () => createSeason(1, 179),
      },
    });

    expect(await screen.findByText('179 episódios')).toBeOnTheScreen();
    expect((await screen.findAllByText(/^Capítulo/)).length).toBeLessThan(40);
  });

  it('switches to another season', async () => {
    await renderTitle(series, {path});

    await chooseOption('Temporada 2');

    expect(await screen.findByText('Capítulo 2x1')).toBeOnTheScreen();
  });
});

describe('Gallery', () => {
  const galleryPaths = ['/a.jpg', '/b.jpg', '/c.jpg'];

  it('opens at the pressed image', async () => {
    await renderTitle({galleryPaths});

    await pressButton('Imagem 2 de 3');

    expect(await screen.findByText('2 de 3')).toBeOnTheScreen();
  });

  it('moves to the image of a pressed thumbnail', async () => {
    await renderTitle({galleryPaths}, {path: 'title/movie:603/gallery/0'});

    await chooseOption('Imagem 3 de 3');

    expect(await screen.findByText('3 de 3')).toBeOnTheScreen();
  });

  it('opens the first image for an index that is out of range', async () => {
    await renderTitle({galleryPaths}, {path: 'title/movie:603/gallery/99'});

    expect(await screen.findByText('1 de 3')).toBeOnTheScreen();
  });
});

describe('Video', () => {
  const videos = [
    {youtubeKey: 'first', name: 'Trailer 1', type: 'trailer', language: 'pt'},
    {youtubeKey: 'second', name: 'A pílula', type: 'clip', language: 'en'},
  ];
  const path = 'title/movie:603/video/first';
  const findPlayer = key => screen.findByTestId(`trailer-player-${key}`);

  it("plays the trailer from the title's backdrop", async () => {
    await renderTitle({videos});

    await pressButton('Assistir ao trailer');

    expect(await findPlayer('first')).toBeOnTheScreen();
  });

  it('plays another video from the list', async () => {
    await renderTitle({videos}, {path});

    await pressButton('A pílula');

    expect(await findPlayer('second')).toBeOnTheScreen();
  });

  it('replaces a failed player with a message', async () => {
    await renderTitle({videos}, {path});

    await fireEvent(await findPlayer('first'), 'error');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Não deu para reproduzir/,
    );
    expect(screen.queryByTestId('trailer-player-first')).toBeNull();
  });

  it('leads to the title when it has no video', async () => {
    await renderTitle({}, {path});

    await pressButton('Ver página do título');

    expect(await screen.findByText('Dados: JustWatch')).toBeOnTheScreen();
  });
});
