import type {FactText, Wording} from './wording.js';

const NOUNS = {movie: 'filme', series: 'série', drama: 'dorama'};
const DEFINITE_NOUNS = {movie: 'o filme', series: 'a série', drama: 'o dorama'};
const OPTION_NOUNS = {
  movie: 'destes filmes',
  series: 'destas séries',
  drama: 'destas séries',
};

function formatRole({person, value, isVoiceRole}: FactText): string {
  return `${person} ${isVoiceRole ? 'dá voz a' : 'interpreta'} ${value}`;
}

function formatCastCredit(fact: FactText): string {
  return fact.value
    ? `${formatRole(fact)} em ${fact.title}.`
    : `${fact.person} está no elenco de ${fact.title}.`;
}

export const portugueseWording: Wording = {
  formatRole,
  formatCorrection: answer => `A resposta é ${answer}.`,
  templates: {
    releaseYear: {
      formatPrompt: ({titleKind, titleName, person}) =>
        `Em que ano estreou ${DEFINITE_NOUNS[titleKind]} “${titleName}”${person && `, com ${person}`}?`,
      formatExplanation: ({titleName, value}) =>
        `A estreia original de ${titleName} foi em ${value}.`,
    },
    director: {
      formatPrompt: ({title}) => `Quem dirigiu ${title}?`,
      formatExplanation: ({person, title}) => `${person} dirigiu ${title}.`,
    },
    creator: {
      formatPrompt: ({titleKind, title}) =>
        `Quem criou ${DEFINITE_NOUNS[titleKind]} ${title}?`,
      formatExplanation: ({person, title}) => `${person} criou ${title}.`,
    },
    composer: {
      formatPrompt: ({title}) => `Quem compôs a trilha sonora de ${title}?`,
      formatExplanation: ({person, title}) =>
        `${person} compôs a trilha de ${title}.`,
    },
    characterActor: {
      formatPrompt: ({value, title, isVoiceRole}) =>
        isVoiceRole
          ? `Quem faz a voz original de ${value} em ${title}?`
          : `Quem interpreta ${value} em ${title}?`,
      formatExplanation: formatCastCredit,
    },
    actorCharacter: {
      formatPrompt: ({person, title, isVoiceRole}) =>
        isVoiceRole
          ? `A qual personagem ${person} dá voz em ${title}?`
          : `Qual é o papel de ${person} em ${title}?`,
      formatExplanation: formatCastCredit,
    },
    sourceAuthor: {
      formatPrompt: ({title}) =>
        `Quem escreveu a obra em que se baseia ${title}?`,
      formatExplanation: ({value, title}) =>
        `${title} se baseia em uma obra de ${value}.`,
    },
    actorTitle: {
      formatPrompt: ({titleKind, person, isVoiceRole}) =>
        `Qual ${OPTION_NOUNS[titleKind]} tem ${person} no elenco${isVoiceRole ? ' de vozes original' : ''}?`,
      formatExplanation: formatCastCredit,
    },
    directorTitle: {
      formatPrompt: ({person}) =>
        `Qual destes filmes foi dirigido por ${person}?`,
      formatExplanation: ({person, title}) => `${person} dirigiu ${title}.`,
    },
    quoteTitle: {
      formatPrompt: ({titleKind}) => `De que ${NOUNS[titleKind]} é esta frase?`,
      formatExplanation: ({title}) => `A frase é de ${title}.`,
    },
    synopsisTitle: {
      formatPrompt: ({titleKind, clue}) =>
        `Qual ${OPTION_NOUNS[titleKind]} conta esta história?\n${clue}`,
      formatExplanation: ({title, person}) =>
        `Essa é a história de ${title}${person && `, com ${person}`}.`,
    },
    awardTitle: {
      formatPrompt: ({titleKind, clue}) =>
        `Qual ${OPTION_NOUNS[titleKind]} levou o prêmio “${clue}”?`,
      formatExplanation: ({title, value}) =>
        `O prêmio foi para ${title}${value && `, em ${value}`}.`,
    },
    franchiseOrder: {
      formatPrompt: () =>
        'Qual destes filmes da mesma franquia estreou primeiro?',
      formatExplanation: ({titleName, year}) =>
        `${titleName} estreou em ${year}, antes dos outros três.`,
    },
  },
};
