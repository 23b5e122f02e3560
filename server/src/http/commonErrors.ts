import type {ErrorDefinition} from './apiError.js';

export const INVALID_REQUEST: ErrorDefinition = {
  status: 400,
  code: 'invalid_request',
  message: {
    pt: 'Não entendemos o pedido. Confira os dados e tente de novo.',
    en: 'We could not read that request. Check the details and try again.',
    es: 'No entendimos la solicitud. Revisa los datos e inténtalo de nuevo.',
  },
};

export const UNAUTHORIZED: ErrorDefinition = {
  status: 401,
  code: 'unauthorized',
  message: {
    pt: 'Sua sessão terminou. Entre de novo.',
    en: 'Your session has ended. Sign in again.',
    es: 'Tu sesión terminó. Vuelve a iniciar sesión.',
  },
};

export const NOT_FOUND: ErrorDefinition = {
  status: 404,
  code: 'not_found',
  message: {
    pt: 'Não encontramos o que você procurava.',
    en: 'We could not find what you were looking for.',
    es: 'No encontramos lo que buscabas.',
  },
};

export const PAYLOAD_TOO_LARGE: ErrorDefinition = {
  status: 413,
  code: 'payload_too_large',
  message: {
    pt: 'O conteúdo enviado é grande demais.',
    en: 'The content you sent is too large.',
    es: 'El contenido enviado es demasiado grande.',
  },
};

export const TOO_MANY_REQUESTS: ErrorDefinition = {
  status: 429,
  code: 'too_many_requests',
  message: {
    pt: 'Muitas tentativas. Espere um pouco e tente de novo.',
    en: 'Too many attempts. Wait a while and try again.',
    es: 'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
  },
};

export const INTERNAL_ERROR: ErrorDefinition = {
  status: 500,
  code: 'internal_error',
  message: {
    pt: 'Algo deu errado do nosso lado. Tente de novo em instantes.',
    en: 'Something went wrong on our side. Try again in a moment.',
    es: 'Algo salió mal de nuestro lado. Inténtalo de nuevo en un momento.',
  },
};

export const SERVER_OVERLOADED: ErrorDefinition = {
  status: 503,
  code: 'server_overloaded',
  message: {
    pt: 'Estamos com muitos acessos agora. Tente de novo em instantes.',
    en: 'We are very busy right now. Try again in a moment.',
    es: 'Tenemos muchas visitas ahora. Inténtalo de nuevo en un momento.',
  },
};
