import {isNotNull} from 'drizzle-orm';
import {interactions, ratings} from '../../db/schema/library.js';

export const LIBRARY_SOURCES = {
  ratings: {
    table: ratings,
    isListed: isNotNull(ratings.stars),
    listedAt: ratings.updatedAt,
  },
  watched: {
    table: interactions,
    isListed: interactions.watched,
    listedAt: interactions.watchedUpdatedAt,
  },
  favorites: {
    table: interactions,
    isListed: interactions.favorite,
    listedAt: interactions.favoriteUpdatedAt,
  },
};
