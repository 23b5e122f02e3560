import type {ErrorDefinition} from '../../http/apiError.js';

export const NOT_ENOUGH_QUESTIONS: ErrorDefinition = {
  status: 422,
  code: 'not_enough_questions',
  message: {
    pt: 'Ainda não há perguntas suficientes',
    en: 'Not enough questions yet',
    es: 'Aún no hay suficientes preguntas',
  },
};

export const MATCH_ENDED: ErrorDefinition = {
  status: 409,
  code: 'match_ended',
  message: {
    pt: 'Esta partida já terminou.',
    en: 'This match has already ended.',
    es: 'Esta partida ya terminó.',
  },
};

export const QUESTION_NOT_SERVED: ErrorDefinition = {
  status: 409,
  code: 'question_not_served',
  message: {
    pt: 'A partida ainda não chegou a essa pergunta.',
    en: 'The match has not reached that question yet.',
    es: 'La partida aún no llegó a esa pregunta.',
  },
};
