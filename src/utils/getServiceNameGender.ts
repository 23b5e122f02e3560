const FEMININE_SERVICE_NAME =
  /^(Netflix|HBO|Max|Apple TV|MUBI|Crunchyroll|Claro|Filmicca|Reserva Imovision|Pluto TV|TV)\b/i;

/** Portuguese says "a Netflix" but "o Globoplay". */
export function getServiceNameGender(name: string): 'feminine' | 'masculine' {
  return FEMININE_SERVICE_NAME.test(name) ? 'feminine' : 'masculine';
}
