import {range, union} from 'es-toolkit';
import {isObject} from 'es-toolkit/compat';
import fc from 'fast-check';
import {z} from 'zod';
import type {Route} from '../src/http/defineRoute.js';
import {encodeCursor} from '../src/modules/search/cursor.js';
import type {RouteRequest} from './sendRouteRequest.js';

const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  [],
  {},
  ['a', 'b'],
  [null],
  {toString: 1},
  range(1000).reduce<unknown[]>(nestedArray => [nestedArray], []),
];
const NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 63),
  1e308,
];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  'a\ud800b',
  '\'"\\{}:*&|!(',
  '%',
  '%zz',
  '%c0%af',
  '%ed%a0%80',
  '__proto__',
  'constructor',
  'Infinity',
  'a'.repeat(5000),
  // NFKD expands this character to 18.
  '\ufdfa'.repeat(200),
  'movie:0',
  'movie:999999999',
  'movie:99999999999',
];
const DATES = [
  '0000-01-01',
  '1970-01-01',
  '2027-02-30',
  '2199-12-31',
  '9999-12-31',
  '99999-01-01',
].flatMap(date => [date, `${date}T00:00:00Z`, `${date}T23:59:59.999999-23:59`]);
const PERIODS = ['0000-01', '2027-13', '2027-W53', '2999-W52'];
const CURSORS = [
  '9999999',
  '999999999999999',
  '999999999_999999999999999',
  '9999999999999_movie:1',
  ...[
    {lastKey: '\0\ud800'},
    {phrases: ['%', "'\\\0a"], offset: 10_000_000},
    {phrases: ['a'.repeat(2900)], offset: 0},
    {phrases: ['\ufdfa'.repeat(900)], offset: 20},
    {phrases: [], offset: -20},
  ].map(encodeCursor),
];

export const malformedValue = fc.oneof(
  ...[WRONG_TYPES, NUMBERS, TEXTS, DATES, PERIODS, CURSORS].map(values => ({
    arbitrary: fc.constantFrom<unknown>(...values),
    weight: values.length,
  })),
  {arbitrary: fc.string({unit: 'binary'}), weight: 5},
  {arbitrary: fc.jsonValue({maxDepth: 2}), weight: 5},
);

/** Returns the path of every value within `value`, and of every optional field that it omits. */
function listFieldPaths(
  path: string[],
  value: unknown,
  schema?: z.ZodType,
): string[][] {
  const fields = new Map(isObject(value) ? Object.entries(value) : []);
  const declaredNames =
    schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
  return union([...fields.keys()], declaredNames).flatMap(name => [
    [...path, name],
    ...listFieldPaths([...path, name], fields.get(name)),
  ]);
}

export function listInputPaths(
  {contract}: Route,
  request: RouteRequest,
): string[][] {
  return (['params', 'query', 'body'] as const).flatMap(part =>
    listFieldPaths([part], request[part], contract[part]),
  );
}
