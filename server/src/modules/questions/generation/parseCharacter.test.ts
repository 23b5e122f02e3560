import {expect, it} from 'vitest';
import {isSameCharacter, parseCharacter} from './parseCharacter.js';

it.each([
  'Self',
  '',
  'Himself (archive footage)',
  'Cop #2',
  "Ana's Boss",
  'The Stranger',
  'Young Murph',
  '기훈',
])('finds no proper name in "%s"', credit => {
  expect(parseCharacter(credit).name).toBeNull();
});

it.each([
  ['Woody (voice)', 'Woody'],
  ['Capt. Crewe', 'Crewe'],
  ['Bruce Wayne / Batman', 'Bruce Wayne'],
  ["Lt. Pete 'Maverick' Mitchell", 'Pete Mitchell'],
  ["Scarlett O'Hara", "Scarlett O'Hara"],
])('reads "%s" as "%s"', (credit, expectedName) => {
  expect(parseCharacter(credit).name).toBe(expectedName);
});

it.each([
  ['Murph', 'Young Murph', true],
  ['Anakin Skywalker / Darth Vader', 'Darth Vader (voice)', true],
  ['Mr. Darcy', 'Fitzwilliam Darcy', true],
  ['Vito Corleone', 'Michael Corleone', false],
])(
  'compares "%s" with "%s" as the same character: %s',
  (first, second, expectedResult) => {
    expect(isSameCharacter(parseCharacter(first), parseCharacter(second))).toBe(
      expectedResult,
    );
  },
);
