import type {TrophyIcon} from '../schemas.js';
import type {Scope} from './definitionTypes.js';

interface GenreScope extends Scope {
  genreId: number;
}

function defineGenreScope(
  genreId: number,
  icon: TrophyIcon,
  texts: Scope['texts'],
): GenreScope {
  return {
    id: `genre-${genreId}`,
    genreId,
    icon,
    texts,
    includesEvent: ({title}) => title?.genreIds.includes(genreId) ?? false,
  };
}

export const GENRE_SCOPES: GenreScope[] = [
  defineGenreScope(28, 'bolt', {
    pt: ['Sem dublê', 'títulos de ação', 'de ação'],
    en: ['No stunt double', 'action titles', 'Action'],
    es: ['Sin doble de riesgo', 'títulos de acción', 'de acción'],
  }),
  defineGenreScope(12, 'compass', {
    pt: ['Mapa do tesouro', 'títulos de aventura', 'de aventura'],
    en: ['X marks the spot', 'adventure titles', 'Adventure'],
    es: ['Mapa del tesoro', 'títulos de aventura', 'de aventura'],
  }),
  defineGenreScope(16, 'pen', {
    pt: ['Quadro a quadro', 'animações', 'de animação'],
    en: ['Frame by frame', 'animated titles', 'Animation'],
    es: ['Cuadro por cuadro', 'títulos de animación', 'de animación'],
  }),
  defineGenreScope(35, 'masks', {
    pt: ['Torta na cara', 'comédias', 'de comédia'],
    en: ['Pie in the face', 'comedies', 'Comedy'],
    es: ['Pastelazo', 'comedias', 'de comedia'],
  }),
  defineGenreScope(80, 'target', {
    pt: ['Suspeito de sempre', 'títulos policiais', 'policial'],
    en: ['Usual suspect', 'crime titles', 'Crime'],
    es: ['Sospechoso de siempre', 'títulos policiales', 'policial'],
  }),
  defineGenreScope(99, 'camera', {
    pt: ['Fatos reais', 'documentários', 'de documentários'],
    en: ['True story', 'documentaries', 'Documentary'],
    es: ['Hechos reales', 'documentales', 'de documentales'],
  }),
  defineGenreScope(18, 'masks', {
    pt: ['Caixa de lenços', 'dramas', 'de drama'],
    en: ['Tearjerker', 'dramas', 'Drama'],
    es: ['Caja de pañuelos', 'dramas', 'de drama'],
  }),
  defineGenreScope(10751, 'ticket', {
    pt: ['Censura livre', 'títulos para a família', 'em família'],
    en: ['All ages admitted', 'family titles', 'Family'],
    es: ['Para todo público', 'títulos para toda la familia', 'familiar'],
  }),
  defineGenreScope(14, 'crown', {
    pt: ['Era uma vez', 'títulos de fantasia', 'de fantasia'],
    en: ['Once upon a time', 'fantasy titles', 'Fantasy'],
    es: ['Érase una vez', 'títulos de fantasía', 'de fantasía'],
  }),
  defineGenreScope(37, 'star', {
    pt: ['Xerife da cidade', 'faroestes', 'de faroeste'],
    en: ['New sheriff in town', 'Westerns', 'Western'],
    es: ['Sheriff del pueblo', 'títulos del Oeste', 'del Oeste'],
  }),
  defineGenreScope(878, 'rocket', {
    pt: ['Velocidade da luz', 'títulos de ficção científica', 'sci-fi'],
    en: ['Warp speed', 'science fiction titles', 'Sci-fi'],
    es: ['Velocidad de la luz', 'títulos de ciencia ficción', 'sci-fi'],
  }),
  defineGenreScope(10752, 'medal', {
    pt: ['Linha de frente', 'títulos de guerra', 'de guerra'],
    en: ['Front line', 'war titles', 'War'],
    es: ['Línea de fuego', 'títulos de guerra', 'bélica'],
  }),
  defineGenreScope(36, 'clock', {
    pt: ['Túnel do tempo', 'títulos históricos', 'histórica'],
    en: ['Period piece', 'historical titles', 'History'],
    es: ['Túnel del tiempo', 'títulos históricos', 'histórica'],
  }),
  defineGenreScope(9648, 'eye', {
    pt: ['Foi o mordomo', 'títulos de mistério', 'de mistério'],
    en: ['The butler did it', 'mysteries', 'Mystery'],
    es: ['Fue el mayordomo', 'títulos de misterio', 'de misterio'],
  }),
  defineGenreScope(10402, 'music', {
    pt: ['Trilha sonora', 'títulos musicais', 'musical'],
    en: ['Showstopper', 'music titles', 'Music'],
    es: ['Banda sonora', 'títulos musicales', 'musical'],
  }),
  defineGenreScope(10766, 'tv', {
    pt: ['Horário nobre', 'novelas', 'de novelas'],
    en: ['Evil twin', 'soap operas', 'Soap opera'],
    es: ['Horario estelar', 'telenovelas', 'de telenovelas'],
  }),
  defineGenreScope(10749, 'heart', {
    pt: ['Beijo de cinema', 'títulos de romance', 'de romance'],
    en: ['Meet-cute', 'romance titles', 'Romance'],
    es: ['Beso de película', 'títulos románticos', 'romántica'],
  }),
  defineGenreScope(53, 'moon', {
    pt: ['Roendo as unhas', 'títulos de suspense', 'de suspense'],
    en: ['Edge of your seat', 'thrillers', 'Thriller'],
    es: ['Al filo de la butaca', 'títulos de suspenso', 'de suspenso'],
  }),
  defineGenreScope(27, 'ghost', {
    pt: ['Sem medo', 'títulos de terror', 'de terror'],
    en: ['Fearless', 'horror titles', 'Horror'],
    es: ['Sin miedo', 'títulos de terror', 'de terror'],
  }),
];
