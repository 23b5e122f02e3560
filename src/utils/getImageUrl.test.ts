import {getImageUrl} from './getImageUrl';

it.each([
  [100, 'w92'],
  [390, 'w342'],
  [420, 'w500'],
  [2000, 'w780'],
])(
  'requests a poster %i pixels wide at size %s',
  (pixelWidth, expectedSize) => {
    expect(
      getImageUrl('https://images.test', '/a.jpg', 'poster', pixelWidth),
    ).toBe(`https://images.test/${expectedSize}/a.jpg`);
  },
);
