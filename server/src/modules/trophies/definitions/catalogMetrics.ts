import type {TrophyMetric} from './definitionTypes.js';
import {countTitles} from './measures.js';
import {TITLE_SCOPES} from './titleScopes.js';

export const CATALOG_METRICS: TrophyMetric[] = [
  {
    id: 'ratings',
    category: 'catalog',
    icon: 'star',
    thresholds: {bronze: 1, silver: 25, gold: 100, diamond: 500},
    measureEvent: countTitles('titleRated'),
    texts: {
      pt: [
        'Crítico da casa',
        'Avalie {count} títulos',
        'Avalie seu primeiro título',
      ],
      en: ['Resident critic', 'Rate {count} titles', 'Rate your first title'],
      es: [
        'Crítico de la casa',
        'Califica {count} títulos',
        'Califica tu primer título',
      ],
    },
  },
  {
    id: 'reviews',
    category: 'catalog',
    icon: 'pen',
    thresholds: {bronze: 1, silver: 10, gold: 50, diamond: 200},
    measureEvent: countTitles('titleReviewed'),
    texts: {
      pt: [
        'Caderno de cinema',
        'Escreva resenhas de {count} títulos',
        'Escreva sua primeira resenha',
      ],
      en: [
        'Film columnist',
        'Write reviews of {count} titles',
        'Write your first review',
      ],
      es: [
        'Cuaderno de cine',
        'Escribe reseñas de {count} títulos',
        'Escribe tu primera reseña',
      ],
    },
  },
  {
    id: 'watched',
    category: 'catalog',
    icon: 'eye',
    thresholds: {bronze: 10, silver: 100, gold: 500, diamond: 2000},
    measureEvent: countTitles('titleWatched'),
    texts: {
      pt: ['Já vi esse filme', 'Marque {count} títulos como assistidos'],
      en: ['Seen that one', 'Mark {count} titles as watched'],
      es: ['Esa ya la vi', 'Marca {count} títulos como vistos'],
    },
  },
  {
    id: 'favorites',
    category: 'catalog',
    icon: 'heart',
    thresholds: {bronze: 1, silver: 25, gold: 100, diamond: 250},
    measureEvent: countTitles('titleFavorited'),
    texts: {
      pt: [
        'Amor à primeira vista',
        'Adicione {count} títulos aos favoritos',
        'Adicione um título aos favoritos',
      ],
      en: [
        'Love at first sight',
        'Add {count} titles to your favorites',
        'Add a title to your favorites',
      ],
      es: [
        'Amor a primera vista',
        'Agrega {count} títulos a tus favoritos',
        'Agrega un título a tus favoritos',
      ],
    },
  },
  {
    id: 'listed',
    category: 'catalog',
    icon: 'bookmark',
    thresholds: {bronze: 1, silver: 25, gold: 100, diamond: 500},
    measureEvent: countTitles('titleListed'),
    texts: {
      pt: [
        'Próximas atrações',
        'Adicione {count} títulos à sua lista',
        'Adicione um título à sua lista',
      ],
      en: [
        'Coming attractions',
        'Add {count} titles to your watchlist',
        'Add a title to your watchlist',
      ],
      es: [
        'Próximamente',
        'Agrega {count} títulos a tu lista',
        'Agrega un título a tu lista',
      ],
    },
  },
  {
    id: 'scopedWatched',
    category: 'catalog',
    scopes: TITLE_SCOPES,
    thresholds: {bronze: 5, silver: 20, gold: 50, diamond: 100},
    measureEvent: countTitles('titleWatched'),
    texts: {
      pt: ['Maratona {modifier}', 'Assista a {count} {subject}'],
      en: ['{modifier} marathon', 'Watch {count} {subject}'],
      es: ['Maratón {modifier}', 'Mira {count} {subject}'],
    },
  },
  {
    id: 'scopedRatings',
    category: 'catalog',
    scopes: TITLE_SCOPES,
    thresholds: {bronze: 3, silver: 15, gold: 40, diamond: 100},
    measureEvent: countTitles('titleRated'),
    texts: {
      pt: ['Crítica {modifier}', 'Avalie {count} {subject}'],
      en: ['{modifier} jury', 'Rate {count} {subject}'],
      es: ['Crítica {modifier}', 'Califica {count} {subject}'],
    },
  },
  {
    id: 'scopedFavorites',
    category: 'catalog',
    scopes: TITLE_SCOPES,
    thresholds: {bronze: 3, silver: 10, gold: 25, diamond: 50},
    measureEvent: countTitles('titleFavorited'),
    texts: {
      pt: ['Coleção {modifier}', 'Adicione {count} {subject} aos favoritos'],
      en: ['{modifier} box set', 'Add {count} {subject} to your favorites'],
      es: ['Colección {modifier}', 'Agrega {count} {subject} a tus favoritos'],
    },
  },
];
