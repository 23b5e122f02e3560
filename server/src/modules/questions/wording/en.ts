import type {FactText, Wording} from './wording.js';

const NOUNS = {movie: 'movie', series: 'series', drama: 'drama'};
const OPTION_NOUNS = {movie: 'movies', series: 'series', drama: 'series'};

function formatRole({person, value, isVoiceRole}: FactText): string {
  return `${person} ${isVoiceRole ? 'voices' : 'plays'} ${value}`;
}

function formatCastCredit(fact: FactText): string {
  return fact.value
    ? `${formatRole(fact)} in ${fact.title}.`
    : `${fact.person} is in the cast of ${fact.title}.`;
}

export const englishWording: Wording = {
  formatRole,
  formatCorrection: answer => `The answer is ${answer}.`,
  templates: {
    releaseYear: {
      formatPrompt: ({titleKind, titleName, person}) =>
        `In what year did the ${NOUNS[titleKind]} “${titleName}”${person && `, with ${person},`} come out?`,
      formatExplanation: ({titleName, value}) =>
        `${titleName} first came out in ${value}.`,
    },
    director: {
      formatPrompt: ({title}) => `Who directed ${title}?`,
      formatExplanation: ({person, title}) => `${person} directed ${title}.`,
    },
    creator: {
      formatPrompt: ({titleKind, title}) =>
        `Who created the ${NOUNS[titleKind]} ${title}?`,
      formatExplanation: ({person, title}) => `${person} created ${title}.`,
    },
    composer: {
      formatPrompt: ({title}) => `Who composed the score of ${title}?`,
      formatExplanation: ({person, title}) => `${person} scored ${title}.`,
    },
    characterActor: {
      formatPrompt: ({value, title, isVoiceRole}) =>
        isVoiceRole
          ? `Who is the original voice of ${value} in ${title}?`
          : `Who plays ${value} in ${title}?`,
      formatExplanation: formatCastCredit,
    },
    actorCharacter: {
      formatPrompt: ({person, title, isVoiceRole}) =>
        `Which character does ${person} ${isVoiceRole ? 'voice' : 'play'} in ${title}?`,
      formatExplanation: formatCastCredit,
    },
    sourceAuthor: {
      formatPrompt: ({title}) =>
        `Who wrote the work that ${title} is based on?`,
      formatExplanation: ({value, title}) =>
        `A work by ${value} is the basis of ${title}.`,
    },
    actorTitle: {
      formatPrompt: ({titleKind, person, isVoiceRole}) =>
        `Which of these ${OPTION_NOUNS[titleKind]} has ${person} in its ${isVoiceRole ? 'original voice ' : ''}cast?`,
      formatExplanation: formatCastCredit,
    },
    directorTitle: {
      formatPrompt: ({person}) => `Which of these movies did ${person} direct?`,
      formatExplanation: ({person, title}) => `${person} directed ${title}.`,
    },
    quoteTitle: {
      formatPrompt: ({titleKind}) =>
        `Which ${NOUNS[titleKind]} is this line from?`,
      formatExplanation: ({title}) => `The line is from ${title}.`,
    },
    synopsisTitle: {
      formatPrompt: ({titleKind, clue}) =>
        `Which of these ${OPTION_NOUNS[titleKind]} tells this story?\n${clue}`,
      formatExplanation: ({title, person}) =>
        `That is the story of ${title}${person && `, with ${person}`}.`,
    },
    awardTitle: {
      formatPrompt: ({titleKind, clue}) =>
        `Which of these ${OPTION_NOUNS[titleKind]} won the ${clue}?`,
      formatExplanation: ({title, value}) =>
        `The award went to ${title}${value && ` in ${value}`}.`,
    },
    franchiseOrder: {
      formatPrompt: () =>
        'Which of these movies from one franchise came out first?',
      formatExplanation: ({titleName, year}) =>
        `${titleName} came out in ${year}, before the other three.`,
    },
  },
};
