import type {LocalizedText} from '../../i18n/locale.js';

export const OPTION_COUNT = 4;

/** One catalog fact. The template decides which of its fields the player sees. */
export interface QuestionOption {
  titleId: string;
  personId?: number;
  /** A value that has no id and no translation: a year, a character or an author. */
  value?: string;
  isVoiceRole?: boolean;
}

export const CATEGORY_LABELS = {
  release: {pt: 'Estreia', en: 'Release', es: 'Estreno'},
  direction: {pt: 'Direção', en: 'Directing', es: 'Dirección'},
  creation: {pt: 'Criação', en: 'Creators', es: 'Creación'},
  music: {pt: 'Trilha sonora', en: 'Music', es: 'Banda sonora'},
  cast: {pt: 'Elenco', en: 'Cast', es: 'Reparto'},
  characters: {pt: 'Personagens', en: 'Characters', es: 'Personajes'},
  filmography: {pt: 'Filmografia', en: 'Filmography', es: 'Filmografía'},
  quotes: {pt: 'Frases famosas', en: 'Famous lines', es: 'Frases famosas'},
  plot: {pt: 'Enredo', en: 'Plot', es: 'Trama'},
  franchises: {pt: 'Franquias', en: 'Franchises', es: 'Franquicias'},
  adaptations: {pt: 'Adaptações', en: 'Adaptations', es: 'Adaptaciones'},
  awards: {pt: 'Prêmios', en: 'Awards', es: 'Premios'},
} satisfies Record<string, LocalizedText>;

interface TemplateDefinition {
  category: keyof typeof CATEGORY_LABELS;
  optionField: 'title' | 'person' | 'value';
}

export const QUESTION_TEMPLATES = {
  releaseYear: {category: 'release', optionField: 'value'},
  director: {category: 'direction', optionField: 'person'},
  creator: {category: 'creation', optionField: 'person'},
  composer: {category: 'music', optionField: 'person'},
  characterActor: {category: 'cast', optionField: 'person'},
  actorCharacter: {category: 'characters', optionField: 'value'},
  sourceAuthor: {category: 'adaptations', optionField: 'value'},
  actorTitle: {category: 'filmography', optionField: 'title'},
  directorTitle: {category: 'direction', optionField: 'title'},
  quoteTitle: {category: 'quotes', optionField: 'title'},
  synopsisTitle: {category: 'plot', optionField: 'title'},
  awardTitle: {category: 'awards', optionField: 'title'},
  franchiseOrder: {category: 'franchises', optionField: 'title'},
} satisfies Record<string, TemplateDefinition>;

export type QuestionTemplate = keyof typeof QUESTION_TEMPLATES;

/** The templates whose answer is the question's own title. */
export const TITLE_ANSWER_TEMPLATES = (
  Object.keys(QUESTION_TEMPLATES) as QuestionTemplate[]
).filter(template => QUESTION_TEMPLATES[template].optionField === 'title');

/** Returns the key of the entity that `option` displays. It is the same in every database. */
export function getOptionKey(
  template: QuestionTemplate,
  option: QuestionOption,
): string {
  switch (QUESTION_TEMPLATES[template].optionField) {
    case 'title':
      return option.titleId;
    case 'person':
      return `person:${option.personId}`;
    case 'value':
      return `value:${option.value}`;
  }
}
