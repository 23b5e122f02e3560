import type {FactText, Wording} from './wording.js';

const NOUNS = {movie: 'película', series: 'serie', drama: 'dorama'};
const DEFINITE_NOUNS = {
  movie: 'la película',
  series: 'la serie',
  drama: 'el dorama',
};
const OPTION_NOUNS = {movie: 'películas', series: 'series', drama: 'series'};

function formatRole({person, value, isVoiceRole}: FactText): string {
  return `${person} ${isVoiceRole ? 'da voz' : 'interpreta'} a ${value}`;
}

function formatCastCredit(fact: FactText): string {
  return fact.value
    ? `${formatRole(fact)} en ${fact.title}.`
    : `${fact.person} está en el reparto de ${fact.title}.`;
}

export const spanishWording: Wording = {
  formatRole,
  formatCorrection: answer => `La respuesta es ${answer}.`,
  templates: {
    releaseYear: {
      formatPrompt: ({titleKind, titleName, person}) =>
        `¿En qué año se estrenó ${DEFINITE_NOUNS[titleKind]} “${titleName}”${person && `, con ${person}`}?`,
      formatExplanation: ({titleName, value}) =>
        `El estreno original de ${titleName} fue en ${value}.`,
    },
    director: {
      formatPrompt: ({title}) => `¿Quién dirigió ${title}?`,
      formatExplanation: ({person, title}) => `${person} dirigió ${title}.`,
    },
    creator: {
      formatPrompt: ({titleKind, title}) =>
        `¿Quién creó ${DEFINITE_NOUNS[titleKind]} ${title}?`,
      formatExplanation: ({person, title}) => `${person} creó ${title}.`,
    },
    composer: {
      formatPrompt: ({title}) => `¿Quién compuso la banda sonora de ${title}?`,
      formatExplanation: ({person, title}) =>
        `${person} compuso la música de ${title}.`,
    },
    characterActor: {
      formatPrompt: ({value, title, isVoiceRole}) =>
        isVoiceRole
          ? `¿Quién hace la voz original de ${value} en ${title}?`
          : `¿Quién interpreta a ${value} en ${title}?`,
      formatExplanation: formatCastCredit,
    },
    actorCharacter: {
      formatPrompt: ({person, title, isVoiceRole}) =>
        `¿A qué personaje ${isVoiceRole ? 'da voz' : 'interpreta'} ${person} en ${title}?`,
      formatExplanation: formatCastCredit,
    },
    sourceAuthor: {
      formatPrompt: ({title}) =>
        `¿Quién escribió la obra en la que se basa ${title}?`,
      formatExplanation: ({value, title}) =>
        `Una obra de ${value} dio origen a ${title}.`,
    },
    actorTitle: {
      formatPrompt: ({titleKind, person, isVoiceRole}) =>
        `¿Cuál de estas ${OPTION_NOUNS[titleKind]} tiene a ${person} en su reparto${isVoiceRole ? ' de voces original' : ''}?`,
      formatExplanation: formatCastCredit,
    },
    directorTitle: {
      formatPrompt: ({person}) => `¿Cuál de estas películas dirigió ${person}?`,
      formatExplanation: ({person, title}) => `${person} dirigió ${title}.`,
    },
    quoteTitle: {
      formatPrompt: ({titleKind}) =>
        `¿De qué ${NOUNS[titleKind]} es esta frase?`,
      formatExplanation: ({title}) => `La frase es de ${title}.`,
    },
    synopsisTitle: {
      formatPrompt: ({titleKind, clue}) =>
        `¿Cuál de estas ${OPTION_NOUNS[titleKind]} cuenta esta historia?\n${clue}`,
      formatExplanation: ({title, person}) =>
        `Esa es la historia de ${title}${person && `, con ${person}`}.`,
    },
    awardTitle: {
      formatPrompt: ({titleKind, clue}) =>
        `¿Cuál de estas ${OPTION_NOUNS[titleKind]} ganó el premio “${clue}”?`,
      formatExplanation: ({title, value}) =>
        `El premio fue para ${title}${value && `, en ${value}`}.`,
    },
    franchiseOrder: {
      formatPrompt: () =>
        '¿Cuál de estas películas de una misma franquicia se estrenó primero?',
      formatExplanation: ({titleName, year}) =>
        `${titleName} se estrenó en ${year}, antes que las otras tres.`,
    },
  },
};
