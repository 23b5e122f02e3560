import type {ErrorDefinition} from '../../http/apiError.js';

export const INVALID_STARS: ErrorDefinition = {
  status: 400,
  code: 'invalid_stars',
  message: {
    pt: 'Escolha uma nota de 1 a 5 estrelas.',
    en: 'Choose a rating from 1 to 5 stars.',
    es: 'Elige una calificación de 1 a 5 estrellas.',
  },
};

export const REVIEW_TOO_LONG: ErrorDefinition = {
  status: 400,
  code: 'review_too_long',
  message: {
    pt: 'Sua resenha pode ter até 2.000 caracteres.',
    en: 'Your review can have up to 2,000 characters.',
    es: 'Tu reseña puede tener hasta 2000 caracteres.',
  },
};
