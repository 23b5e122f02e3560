const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** Brazil's age rating colors, adjusted to keep each label at a contrast of 4.5:1. */
export const ageRatingColors: Record<string, {fill: string; text: string}> = {
  L: {fill: '#00873E', text: WHITE},
  6: {fill: '#C43B8B', text: WHITE},
  10: {fill: '#0B74BD', text: WHITE},
  12: {fill: '#FBC115', text: BLACK},
  14: {fill: '#F58220', text: BLACK},
  16: {fill: '#DB1F26', text: WHITE},
  18: {fill: BLACK, text: WHITE},
};
