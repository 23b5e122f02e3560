import {expect, it} from 'vitest';
import {mixQuestions} from './mixQuestions.js';

/** Each id has the form `template titleId personId`. */
function mixIds(ids, count) {
  const candidates = ids.map(id => {
    const [template, titleId, personId] = id.split(' ');
    return {
      id,
      template,
      titleId,
      options: [{titleId, personId}],
      correctIndex: 0,
      isAnswered: false,
    };
  });
  return mixQuestions(candidates, count).map(({id}) => id);
}

it('prefers a template that the match lacks', () => {
  expect(mixIds(['director A 1', 'director B 2', 'composer C 3'], 2)).toEqual([
    'director A 1',
    'composer C 3',
  ]);
});

it('prefers a new title to a new template', () => {
  expect(mixIds(['director A 1', 'composer A 2', 'director B 3'], 2)).toEqual([
    'director A 1',
    'director B 3',
  ]);
});

it('avoids asking about one role in both directions', () => {
  expect(
    mixIds(
      ['characterActor A 1', 'actorCharacter A 1', 'characterActor A 2'],
      2,
    ),
  ).not.toContain('actorCharacter A 1');
});

it('asks for a year before another prompt displays it', () => {
  expect(mixIds(['director A 1', 'releaseYear A 2'], 2)).toEqual([
    'releaseYear A 2',
    'director A 1',
  ]);
});
