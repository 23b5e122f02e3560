import type {TitleMarkedEvent} from '../trophyEvents.js';
import {defineSecretMetric} from './defineSecretMetric.js';
import type {
  EventTitle,
  MeasureEvent,
  TrophyMetric,
} from './definitionTypes.js';

const THE_MATRIX_ID = 'movie:603';
const FIGHT_CLUB_ID = 'movie:550';
const THE_GODFATHER_ID = 'movie:238';
const JAWS_ID = 'movie:578';
const AUTO_DA_COMPADECIDA_ID = 'movie:40096';
const LONG_RUNTIME_MINUTES = 210;
const FIRST_SOUND_FILM_YEAR = 1927;
const COPRODUCTION_COUNTRY_COUNT = 3;

function countTitleEvents(
  type: TitleMarkedEvent['type'],
  isIncluded: (title: EventTitle) => boolean,
): MeasureEvent {
  return ({event, title}) =>
    Number(event.type === type && title !== undefined && isIncluded(title));
}

export const TITLE_SECRET_METRICS: TrophyMetric[] = [
  defineSecretMetric(14, {
    category: 'exploration',
    tier: 'bronze',
    icon: 'eye',
    measureEvent: countTitleEvents(
      'titleWatched',
      ({id}) => id === THE_MATRIX_ID,
    ),
    texts: {
      pt: ['Pílula vermelha', 'Marque Matrix como assistido'],
      en: ['Red pill', 'Mark The Matrix as watched'],
      es: ['Píldora roja', 'Marca Matrix como vista'],
    },
  }),
  defineSecretMetric(15, {
    category: 'catalog',
    tier: 'gold',
    icon: 'pen',
    measureEvent: countTitleEvents(
      'titleReviewed',
      ({id}) => id === FIGHT_CLUB_ID,
    ),
    texts: {
      pt: ['Quebrou a primeira regra', 'Escreva uma resenha de Clube da Luta'],
      en: ['You broke the first rule', 'Write a review of Fight Club'],
      es: [
        'Rompiste la primera regla',
        'Escribe una reseña de El club de la pelea',
      ],
    },
  }),
  defineSecretMetric(16, {
    category: 'catalog',
    tier: 'silver',
    icon: 'crown',
    measureEvent: ({event}) =>
      Number(
        event.type === 'titleRated' &&
          event.titleId === THE_GODFATHER_ID &&
          event.stars === 5,
      ),
    texts: {
      pt: ['Oferta irrecusável', 'Dê cinco estrelas a O Poderoso Chefão'],
      en: ['An offer you can’t refuse', 'Give The Godfather five stars'],
      es: ['Oferta irrechazable', 'Dale cinco estrellas a El padrino'],
    },
  }),
  defineSecretMetric(17, {
    category: 'catalog',
    tier: 'silver',
    icon: 'bookmark',
    measureEvent: countTitleEvents('titleListed', ({id}) => id === JAWS_ID),
    texts: {
      pt: ['Um barco maior', 'Adicione Tubarão à sua lista'],
      en: ['A bigger boat', 'Add Jaws to your watchlist'],
      es: ['Un barco más grande', 'Agrega Tiburón a tu lista'],
    },
  }),
  defineSecretMetric(18, {
    category: 'catalog',
    tier: 'silver',
    icon: 'heart',
    measureEvent: countTitleEvents(
      'titleFavorited',
      ({id}) => id === AUTO_DA_COMPADECIDA_ID,
    ),
    texts: {
      pt: [
        'Só sei que foi assim',
        'Adicione o filme O Auto da Compadecida aos favoritos',
      ],
      en: [
        'That’s just how it happened',
        'Add the movie A Dog’s Will to your favorites',
      ],
      es: [
        'Solo sé que fue así',
        'Agrega la película O Auto da Compadecida a tus favoritos',
      ],
    },
  }),
  defineSecretMetric(19, {
    category: 'exploration',
    tier: 'silver',
    icon: 'clock',
    measureEvent: countTitleEvents(
      'titleWatched',
      ({type, runtimeMinutes}) =>
        type === 'movie' && (runtimeMinutes ?? 0) >= LONG_RUNTIME_MINUTES,
    ),
    texts: {
      pt: ['Haja pipoca', 'Assista a um filme de três horas e meia ou mais'],
      en: [
        'Popcorn refill',
        'Watch a movie that runs three and a half hours or more',
      ],
      es: [
        'Más palomitas, por favor',
        'Mira una película de tres horas y media o más',
      ],
    },
  }),
  defineSecretMetric(20, {
    category: 'exploration',
    tier: 'gold',
    icon: 'camera',
    measureEvent: countTitleEvents(
      'titleWatched',
      ({year}) => year !== null && year < FIRST_SOUND_FILM_YEAR,
    ),
    texts: {
      pt: ['Silêncio no set', 'Assista a um filme lançado antes de 1927'],
      en: ['Quiet on set', 'Watch a movie released before 1927'],
      es: ['Silencio en el set', 'Mira una película estrenada antes de 1927'],
    },
  }),
  defineSecretMetric(21, {
    category: 'catalog',
    tier: 'bronze',
    icon: 'ticket',
    measureEvent: ({event}) =>
      Number(event.type === 'titleRated' && event.stars === 1),
    texts: {
      pt: ['Quero meu dinheiro de volta', 'Dê só uma estrela a um título'],
      en: ['I want a refund', 'Give a title just one star'],
      es: ['Que me devuelvan la entrada', 'Dale solo una estrella a un título'],
    },
  }),
  defineSecretMetric(22, {
    category: 'exploration',
    tier: 'silver',
    icon: 'globe',
    measureEvent: countTitleEvents(
      'titleWatched',
      ({countryCodes}) => countryCodes.length >= COPRODUCTION_COUNTRY_COUNT,
    ),
    texts: {
      pt: ['Torre de Babel', 'Assista a uma coprodução de três países ou mais'],
      en: [
        'Tower of Babel',
        'Watch a co-production of three or more countries',
      ],
      es: ['Torre de Babel', 'Mira una coproducción de tres países o más'],
    },
  }),
];
