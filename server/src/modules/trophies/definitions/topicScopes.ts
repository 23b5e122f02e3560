import {
  QUESTION_TEMPLATES,
  type CATEGORY_LABELS,
} from '../../questions/questionTemplates.js';
import type {TrophyIcon} from '../schemas.js';
import type {Scope} from './definitionTypes.js';

const TEMPLATES_BY_NAME = new Map(Object.entries(QUESTION_TEMPLATES));

function defineTopicScope(
  questionCategory: keyof typeof CATEGORY_LABELS,
  icon: TrophyIcon,
  texts: Scope['texts'],
): Scope {
  return {
    id: questionCategory,
    icon,
    texts,
    includesEvent: ({event}) =>
      event.type === 'questionAnswered' &&
      TEMPLATES_BY_NAME.get(event.template)?.category === questionCategory,
  };
}

export const TOPIC_SCOPES: Scope[] = [
  defineTopicScope('release', 'calendar', {
    pt: ['Máquina do tempo', 'anos de estreia'],
    en: ['Time machine', 'release years'],
    es: ['Máquina del tiempo', 'años de estreno'],
  }),
  defineTopicScope('direction', 'clapperboard', {
    pt: ['Cadeira do diretor', 'direção'],
    en: ['Director’s chair', 'directors'],
    es: ['Silla del director', 'dirección'],
  }),
  defineTopicScope('creation', 'tv', {
    pt: ['Sala de roteiristas', 'criadores de séries'],
    en: ['Writers’ room', 'series creators'],
    es: ['Sala de guionistas', 'creadores de series'],
  }),
  defineTopicScope('music', 'music', {
    pt: ['Batuta do maestro', 'trilhas sonoras'],
    en: ['Knows the score', 'soundtracks'],
    es: ['Batuta del maestro', 'bandas sonoras'],
  }),
  defineTopicScope('cast', 'star', {
    pt: ['Teste de elenco', 'elencos'],
    en: ['Casting call', 'who played whom'],
    es: ['Prueba de reparto', 'repartos'],
  }),
  defineTopicScope('characters', 'masks', {
    pt: ['Entrou no personagem', 'personagens'],
    en: ['In character', 'characters'],
    es: ['En personaje', 'personajes'],
  }),
  defineTopicScope('filmography', 'camera', {
    pt: ['Conjunto da obra', 'filmografias'],
    en: ['Body of work', 'filmographies'],
    es: ['Toda una trayectoria', 'filmografías'],
  }),
  defineTopicScope('quotes', 'quote', {
    pt: ['Na ponta da língua', 'frases famosas'],
    en: ['You talkin’ to me?', 'famous lines'],
    es: ['Hasta la vista, baby', 'frases famosas'],
  }),
  defineTopicScope('plot', 'eye', {
    pt: ['Alerta de spoiler', 'enredos'],
    en: ['Spoiler alert', 'plots'],
    es: ['Alerta de spoiler', 'tramas'],
  }),
  defineTopicScope('franchises', 'rocket', {
    pt: ['A saga continua', 'franquias'],
    en: ['The saga continues', 'franchises'],
    es: ['La saga continúa', 'franquicias'],
  }),
  defineTopicScope('adaptations', 'bookmark', {
    pt: ['O livro era melhor', 'adaptações'],
    en: ['The book was better', 'adaptations'],
    es: ['El libro era mejor', 'adaptaciones'],
  }),
  defineTopicScope('awards', 'medal', {
    pt: ['O envelope, por favor', 'prêmios'],
    en: ['The envelope, please', 'awards'],
    es: ['El sobre, por favor', 'premios'],
  }),
];
