import type {ErrorDefinition} from '../../http/apiError.js';

export const UNKNOWN_TITLE: ErrorDefinition = {
  status: 404,
  code: 'unknown_title',
  message: {
    pt: 'Não foi possível salvar: este título não está no catálogo.',
    en: 'We could not save that: this title is not in the catalog.',
    es: 'No se pudo guardar: este título no está en el catálogo.',
  },
};
