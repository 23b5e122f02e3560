import {z} from 'zod';
import type {Locale, LocalizedText} from '../../i18n/locale.js';

/**
 * Keyed by TMDB genre id. The importer stores TMDB's combined series genres,
 * such as "Action & Adventure", as the movie genres that they name.
 */
export const GENRE_NAMES: ReadonlyMap<number, LocalizedText> = new Map([
  [28, {pt: 'Ação', en: 'Action', es: 'Acción'}],
  [12, {pt: 'Aventura', en: 'Adventure', es: 'Aventura'}],
  [16, {pt: 'Animação', en: 'Animation', es: 'Animación'}],
  [35, {pt: 'Comédia', en: 'Comedy', es: 'Comedia'}],
  [80, {pt: 'Crime', en: 'Crime', es: 'Crimen'}],
  [99, {pt: 'Documentário', en: 'Documentary', es: 'Documental'}],
  [18, {pt: 'Drama', en: 'Drama', es: 'Drama'}],
  [10751, {pt: 'Família', en: 'Family', es: 'Familia'}],
  [14, {pt: 'Fantasia', en: 'Fantasy', es: 'Fantasía'}],
  [37, {pt: 'Faroeste', en: 'Western', es: 'Western'}],
  [
    878,
    {pt: 'Ficção científica', en: 'Science fiction', es: 'Ciencia ficción'},
  ],
  [10752, {pt: 'Guerra', en: 'War', es: 'Guerra'}],
  [36, {pt: 'História', en: 'History', es: 'Historia'}],
  [9648, {pt: 'Mistério', en: 'Mystery', es: 'Misterio'}],
  [10402, {pt: 'Música', en: 'Music', es: 'Música'}],
  [10766, {pt: 'Novela', en: 'Soap opera', es: 'Telenovela'}],
  [10763, {pt: 'Notícias', en: 'News', es: 'Noticias'}],
  [10764, {pt: 'Reality show', en: 'Reality', es: 'Reality'}],
  [10749, {pt: 'Romance', en: 'Romance', es: 'Romance'}],
  [53, {pt: 'Suspense', en: 'Thriller', es: 'Suspenso'}],
  [10767, {pt: 'Talk show', en: 'Talk show', es: 'Talk show'}],
  [10770, {pt: 'Telefilme', en: 'TV movie', es: 'Película de TV'}],
  [27, {pt: 'Terror', en: 'Horror', es: 'Terror'}],
]);

export const genreSchema = z
  .object({id: z.int(), name: z.string()})
  .meta({id: 'Genre'});

type Genre = z.infer<typeof genreSchema>;

/** Omits ids that have no name. */
export function toGenres(genreIds: number[], locale: Locale): Genre[] {
  return genreIds.flatMap(id => {
    const name = GENRE_NAMES.get(id);
    return name ? {id, name: name[locale]} : [];
  });
}
