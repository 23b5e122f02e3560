import type {ErrorDefinition} from '../../http/apiError.js';

export const INVALID_EMAIL: ErrorDefinition = {
  status: 400,
  code: 'invalid_email',
  message: {
    pt: 'Digite um e-mail válido, como nome@exemplo.com.',
    en: 'Enter a valid email, such as name@example.com.',
    es: 'Escribe un correo válido, como nombre@ejemplo.com.',
  },
};

export const INCORRECT_CODE: ErrorDefinition = {
  status: 400,
  code: 'incorrect_code',
  message: {
    pt: 'Código incorreto. Confira o e-mail e tente de novo.',
    en: 'That code is not right. Check the email and try again.',
    es: 'Código incorrecto. Revisa el correo e inténtalo de nuevo.',
  },
};

export const EXPIRED_CODE: ErrorDefinition = {
  status: 400,
  code: 'expired_code',
  message: {
    pt: 'Este código expirou. Peça um novo.',
    en: 'This code has expired. Ask for a new one.',
    es: 'Este código venció. Pide uno nuevo.',
  },
};

export const ATTEMPTS_EXHAUSTED: ErrorDefinition = {
  status: 400,
  code: 'attempts_exhausted',
  message: {
    pt: 'Você errou o código cinco vezes. Peça um novo.',
    en: 'That was five wrong tries. Ask for a new code.',
    es: 'Fallaste el código cinco veces. Pide uno nuevo.',
  },
};

export const MAIL_UNAVAILABLE: ErrorDefinition = {
  status: 503,
  code: 'mail_unavailable',
  message: {
    pt: 'Não conseguimos enviar o e-mail agora. Tente de novo em instantes.',
    en: 'We could not send the email right now. Try again in a moment.',
    es: 'No pudimos enviar el correo ahora. Inténtalo de nuevo en un momento.',
  },
};
