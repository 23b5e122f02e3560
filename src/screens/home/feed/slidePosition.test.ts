import {getSlidePosition, getSnapPosition} from './slidePosition';

it.each([
  ['a very fast fling moves one slide forward', 2.9, 40, 3],
  ['a very fast fling moves one slide back', 1.1, -40, 1],
  ['a short fling moves one slide', 2.1, 1, 3],
  ['a fling that ends at its activation moves one slide', 2, 1, 3],
  ['a long drag that ends at rest moves one slide', 2.3, 0, 3],
  ['a short drag that ends at rest returns', 2.1, 0, 2],
  ['a short drag with a reversed velocity returns', 2.1, -40, 2],
  ['a long drag with a reversed velocity moves one slide', 2.7, -1, 3],
])('from position 2, %s', (_name, position, velocity, expectedPosition) => {
  expect(getSnapPosition(2, position, velocity)).toBe(expectedPosition);
});

it('moves one more slide on a fling that interrupts the animation', () => {
  expect(getSnapPosition(2.8, 2.9, 3)).toBe(4);
});

it('puts the first slide after the last one', () => {
  expect(getSlidePosition(0, 5, 6)).toBe(6);
});

it('puts the last slide before the first one', () => {
  expect(getSlidePosition(5, 0, 6)).toBe(-1);
});

it('puts the other of two slides on the side that a drag uncovers', () => {
  expect(
    [-0.1, 0, 0.1].map(position => getSlidePosition(1, position, 2)),
  ).toEqual([-1, 1, 1]);
});
