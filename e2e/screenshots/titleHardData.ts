import {getBackdropPath} from '../../server/dev/artwork/artworkPaths.js';
import type {TitleDetails} from '../../server/src/modules/catalog/title/schemas.js';

const STREAMING_SERVICES = [
  'Netflix',
  'Prime Video',
  'Belas Artes à La Carte',
  'Globoplay',
  'Disney+',
  'Apple TV',
  'Google Play',
  'Claro tv+',
  'Looke',
  'Oldflix',
  'YouTube',
  'Vivo Play',
].map(name => ({
  id: name.toLowerCase(),
  name,
  nameGender: 'masculine' as const,
  logoPath: null,
}));

export const EMPTY_TITLE: Partial<TitleDetails> = {
  name: 'A Incrível e Interminável História da Mulher que Atravessou o Sertão para Ver o Mar de Perto',
  posterPath: null,
  backdropPath: null,
  synopsis: null,
  runtimeMinutes: null,
  ageRating: null,
  year: 2027,
  releaseDateBR: '2027-02-11',
  offers: {subscription: [], rent: [], buy: []},
  cast: [],
  crew: [],
  videos: [],
  trivia: [],
  awards: [],
  sourceMaterials: [],
  franchise: null,
  galleryPaths: [],
  recommendations: [],
  ratingAggregate: {count: 0, sum: 0},
  viewer: {favorite: false, watched: false, rating: null},
  questionCount: 3,
};

export const OVERSIZED_TITLE: Partial<TitleDetails> = {
  ageRating: '18',
  seasonCount: 30,
  seasons: Array.from({length: 30}, (_, index) => ({
    seasonNumber: index + 1,
    airDate: null,
    episodeCount: 10,
  })),
  offers: {
    subscription: STREAMING_SERVICES.slice(0, 5),
    rent: STREAMING_SERVICES.slice(5),
    buy: STREAMING_SERVICES.slice(5, 8),
  },
  cast: Array.from({length: 400}, (_, index) => ({
    id: index + 1,
    name: `Maria Aparecida de Albuquerque Vasconcelos ${index + 1}`,
    profilePath: null,
    character: index % 3 === 1 ? null : 'Dona Sinhá / A narradora (voz)',
  })),
  videos: (['trailer', 'clip', 'behindTheScenes'] as const).map(type => ({
    youtubeKey: type,
    type,
    name: 'Breaking Bad | Temporada final | Vídeo oficial legendado',
    language: 'pt',
  })),
  galleryPaths: Array.from({length: 12}, (_, index) =>
    getBackdropPath('series:1396', index + 1),
  ),
  ratingAggregate: {count: 128_450, sum: 603_715},
};
