import {expect, it} from 'vitest';
import {insertTitle, localizeText} from '../../../../test/catalogFactories.js';
import {setUpTestServer} from '../../../../test/testServer.js';
import {titleFacts} from '../../../db/schema/catalog.js';
import {editorTrivia} from '../../../db/schema/editorial.js';

const {database, signIn} = await setUpTestServer();

async function getTrivia(titleId, language = 'pt') {
  const {api} = await signIn();
  return (await api.get(`/titles/${titleId}`).set('Accept-Language', language))
    .body.trivia;
}

it.each([
  [
    'pt',
    63e6,
    1.2e9,
    [
      'A produção custou US$ 63 milhões e arrecadou US$ 1,2 bilhão no mundo todo.',
    ],
  ],
  ['en', 63e6, null, ['It cost US$63 million to make.']],
  ['es', 0, 5e6, ['La taquilla mundial llegó a US$ 5 millones.']],
  ['pt', 12, 0, []],
])(
  'describes in %s a budget of %s and a revenue of %s',
  async (language, budget, revenue, expectedTrivia) => {
    const titleId = await insertTitle(database, {details: {budget, revenue}});

    expect(await getTrivia(titleId, language)).toEqual(expectedTrivia);
  },
);

it('writes a sentence for each kind of fact', async () => {
  const titleId = await insertTitle(database);
  await database.insert(titleFacts).values({
    titleId,
    filmingLocations: ['Jordânia', 'Noruega'].map(localizeText),
    narrativeLocations: [localizeText('Arrakis')],
    sourceMaterials: [{name: localizeText('Duna'), authors: ['Frank Herbert']}],
    fetchedAt: new Date(0),
  });

  expect(await getTrivia(titleId)).toEqual([
    'Onde aconteceram as filmagens: Jordânia e Noruega.',
    'Onde a história se passa: Arrakis.',
    'A história é baseada em “Duna”, de Frank Herbert.',
  ]);
});

it("lists the editors' trivia first", async () => {
  const titleId = await insertTitle(database, {details: {budget: 9e6}});
  await database.insert(editorTrivia).values({
    titleId,
    textPt: 'Choveu.',
    textEn: 'It rained.',
    textEs: 'Llovió.',
  });

  expect(await getTrivia(titleId, 'en')).toEqual([
    'It rained.',
    'It cost US$9 million to make.',
  ]);
});
