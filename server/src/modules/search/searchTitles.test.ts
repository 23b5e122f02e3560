import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';
import {
  insertIndexedTitle,
  requestSearchPages,
  searchTitleNames,
} from '../../../test/searchFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';

const server = await setUpTestServer();
const {database} = server;

const searchNames = query => searchTitleNames(server, {query});

async function insertTitles(voteCountsByName) {
  for (const [name, voteCount] of Object.entries(voteCountsByName)) {
    await insertIndexedTitle(database, {name, voteCount});
  }
}

describe('matching', () => {
  it.each([
    ['cacada', 'Caçada ao Outubro Vermelho'],
    ['  CAÇADA ', 'Caçada ao Outubro Vermelho'],
    ['homem aranha', 'Homem-Aranha'],
    ['spiderman home', 'Spider-Man: Homecoming'],
    ['d’agua', "Quincas Berro d'Água"],
    ['agua', "Quincas Berro d'Água"],
    ['velozes e furiosos', 'Velozes & Furiosos'],
    ['velozes & furiosos', 'Velozes e Furiosos'],
    ['toystory', 'Toy Story 3'],
    ['super man', 'Superman'],
    ['dois filhos de francisco', '2 Filhos de Francisco'],
    ['11 homens', 'Onze Homens e um Segredo'],
    ['filme titanic', 'Titanic'],
    ['de volta pro futuro', 'De Volta para o Futuro'],
    ['et', 'E.T.: O Extraterrestre'],
    ['i', 'Interestelar'],
    ['intere', 'Interestelar'],
    ['aneis senhor', 'O Senhor dos Anéis'],
    ['오징어게임', '오징어 게임'],
    ['神隠し', '千と千尋の神隠し'],
    ['藏龙', '卧虎藏龙'],
    ['брат', 'Брат 2'],
  ])('finds with "%s" the title "%s"', async (query, name) => {
    await insertTitles({[name]: 0, Up: 0});

    expect(await searchNames(query)).toEqual([name]);
  });

  it.each(['round 6', 'squid', 'calamar', '오징어', 'jogo da lula'])(
    'finds a title by its other name "%s"',
    async query => {
      await insertIndexedTitle(database, {
        name: {pt: 'Round 6', en: 'Squid Game', es: 'El juego del calamar'},
        originalName: '오징어 게임',
        details: {alternativeNames: ['Jogo da Lula']},
      });

      expect(await searchNames(query)).toEqual(['Round 6']);
    },
  );

  it.each([0, 5000])(
    'matches the whole last word of a title with %i votes',
    async voteCount => {
      await insertTitles({
        'Noite Estrelada': voteCount,
        'Noite Estranha': voteCount,
      });

      expect(await searchNames('noite estrelad')).toEqual(['Noite Estrelada']);
    },
  );

  it('treats % as a literal character', async () => {
    await insertTitles({'3%': 1000, '300': 14_000, '3': 2000});

    expect(await searchNames('3%')).toEqual(['3%']);
  });

  it.each(['matrix 1999', 'Matrix (1999)', 'matirx 1999'])(
    'narrows "%s" by its trailing year',
    async query => {
      await insertIndexedTitle(database, {name: 'Matrix', year: 1999});
      await insertIndexedTitle(database, {name: 'Matrix Reloaded', year: 2003});

      expect(await searchNames(query)).toEqual(['Matrix']);
    },
  );

  it('drops a last word that matches nothing', async () => {
    await insertTitles({Matrix: 0});

    expect(await searchNames('matrix dublado')).toEqual(['Matrix']);
  });

  it.each(['_?!', 'the zzzz'])('finds nothing for "%s"', async query => {
    await insertTitles({'The Matrix': 0});

    expect(await searchNames(query)).toEqual([]);
  });
});

describe('ranking', () => {
  it.each([
    ['ela', 'Ela', 'Ela É o Cara'],
    ['1917', '1917', '1917: A Revolução'],
    ['rocky 2', 'Rocky II', 'Rocky'],
    ['toy story iii', 'Toy Story 3', 'Toy Story'],
    ['blade runner 2049', 'Blade Runner 2049', 'Blade Runner'],
    ['origem', 'A Origem', 'Origem do Mal'],
    ['o titanic', 'Titanic', 'Titanic 2'],
    ['shrek 1', 'Shrek', 'Shrek 2'],
  ])(
    'puts for "%s" the exact title before a more famous one',
    async (query, expectedName, otherName) => {
      await insertTitles({[otherName]: 9000, [expectedName]: 900});

      const [firstName] = await searchNames(query);

      expect(firstName).toBe(expectedName);
    },
  );

  it.each([
    ['senhor dos aneis 2', 'As Duas Torres'],
    ['senhor dos aneis 9', 'O Retorno do Rei'],
  ])(
    'puts for "%s" the franchise movie "%s" first',
    async (query, expectedSubtitle) => {
      for (const [year, subtitle] of [
        [2003, 'O Retorno do Rei'],
        [2001, 'A Sociedade do Anel'],
        [2002, 'As Duas Torres'],
      ]) {
        await insertIndexedTitle(database, {
          name: `O Senhor dos Anéis: ${subtitle}`,
          year,
          voteCount: year,
          franchiseId: 119,
        });
      }

      const [firstName] = await searchNames(query);

      expect(firstName).toBe(`O Senhor dos Anéis: ${expectedSubtitle}`);
    },
  );

  it('ranks a famous longer name above many obscure exact ones', async () => {
    await Promise.all(
      range(70).map(() => insertIndexedTitle(database, {name: 'Home'})),
    );
    await insertTitles({'Home Alone': 12_000});

    const [firstName] = await searchNames('home');

    expect(firstName).toBe('Home Alone');
  });

  it('ranks votes above the popularity of a series', async () => {
    await insertIndexedTitle(database, {
      name: 'Cidade Alerta',
      type: 'series',
      popularity: 2000,
    });
    await insertIndexedTitle(database, {
      name: 'Cidade de Deus',
      voteCount: 7000,
      popularity: 10,
    });

    expect(await searchNames('cidade')).toEqual([
      'Cidade de Deus',
      'Cidade Alerta',
    ]);
  });

  it('ranks a popular title with no votes yet above an obscure one', async () => {
    await insertIndexedTitle(database, {name: 'Duna Azul', voteCount: 30});
    await insertIndexedTitle(database, {name: 'Duna 3', popularity: 200});

    expect(await searchNames('duna')).toEqual(['Duna 3', 'Duna Azul']);
  });
});

describe('typos', () => {
  it.each([
    ['harry poter', 'Harry Potter e a Pedra Filosofal'],
    ['matirx', 'Matrix'],
    ['natrix', 'Matrix'],
    ['vimgador', 'Vingadores: Ultimato'],
    ['imtirestelar', 'Interestelar'],
    ['rey leao', 'O Rei Leão'],
    ['guerra ans estrelas', 'Guerra nas Estrelas'],
    ['cavairo das trevas', 'O Cavaleiro das Trevas'],
    ['enterestalar', 'Interestelar'],
  ])('corrects "%s" to "%s"', async (query, name) => {
    await insertTitles({[name]: 0, Up: 0});

    expect(await searchNames(query)).toEqual([name]);
  });

  it('shows the famous title when a typo matches an obscure one', async () => {
    await insertTitles({Interstelar: 3, Interestelar: 35_000});

    expect(await searchNames('interstelar')).toEqual([
      'Interestelar',
      'Interstelar',
    ]);
  });

  it('leaves a query that matches a known title uncorrected', async () => {
    await insertTitles({Carros: 14_000, Carlos: 500});

    expect(await searchNames('carlos')).toEqual(['Carlos']);
  });

  it('corrects a word that another title has', async () => {
    await insertTitles({'Cidade de Deus': 0, Zeus: 0});

    expect(await searchNames('zeus cidade')).toEqual(['Cidade de Deus']);
  });

  it('leaves numbers uncorrected', async () => {
    await insertTitles({'1917': 12_000});

    expect(await searchNames('1918')).toEqual([]);
  });
});

describe('paging', () => {
  it.each(['noite', 'nojte'])(
    'returns every match of "%s" exactly once',
    async query => {
      const expectedIds = await Promise.all(
        range(130).map(index =>
          insertIndexedTitle(database, {
            name: ['Noite', 'Noite Fria', 'Boa Noite'][index % 3],
            voteCount: (index % 10) ** 4,
          }),
        ),
      );

      const pages = await requestSearchPages(server, {query});

      const ids = pages.flatMap(page => page.items.map(item => item.id));
      expect(ids.toSorted()).toEqual(expectedIds.toSorted());
    },
  );

  it('ends without an empty page when the last page is full', async () => {
    await Promise.all(
      range(60).map(() => insertIndexedTitle(database, {name: 'Noite'})),
    );

    const pages = await requestSearchPages(server, {query: 'noi'});

    expect(pages.map(page => page.items.length)).toEqual([20, 20, 20]);
  });
});
