import type {Scope} from './definitionTypes.js';

function defineCountryScope(countryCode: string, texts: Scope['texts']): Scope {
  return {
    id: `country-${countryCode}`,
    icon: 'globe',
    texts,
    includesEvent: ({title}) =>
      title?.countryCodes.includes(countryCode) ?? false,
  };
}

export const COUNTRY_SCOPES: Scope[] = [
  defineCountryScope('BR', {
    pt: ['Prata da casa', 'títulos brasileiros', 'brasileira'],
    en: ['Cinema Novo', 'Brazilian titles', 'Brazilian'],
    es: ['Cinema Novo', 'títulos brasileños', 'brasileña'],
  }),
  defineCountryScope('US', {
    pt: ['Calçada da Fama', 'títulos dos Estados Unidos', 'de Hollywood'],
    en: ['Walk of Fame', 'American titles', 'Hollywood'],
    es: ['Paseo de la Fama', 'títulos estadounidenses', 'de Hollywood'],
  }),
  defineCountryScope('GB', {
    pt: ['Chá das cinco', 'títulos britânicos', 'britânica'],
    en: ['Shaken, not stirred', 'British titles', 'British'],
    es: ['Té de las cinco', 'títulos británicos', 'británica'],
  }),
  defineCountryScope('FR', {
    pt: ['Irmãos Lumière', 'títulos franceses', 'francesa'],
    en: ['Lumière’s heir', 'French titles', 'French'],
    es: ['Hermanos Lumière', 'títulos franceses', 'francesa'],
  }),
  defineCountryScope('IT', {
    pt: ['A doce vida', 'títulos italianos', 'italiana'],
    en: ['La dolce vita', 'Italian titles', 'Italian'],
    es: ['La dulce vida', 'títulos italianos', 'italiana'],
  }),
  defineCountryScope('ES', {
    pt: ['Cores de Almodóvar', 'títulos espanhóis', 'espanhola'],
    en: ['Almodóvar red', 'titles from Spain', 'Spanish'],
    es: ['Rojo Almodóvar', 'títulos españoles', 'española'],
  }),
  defineCountryScope('DE', {
    pt: ['Urso de Berlim', 'títulos alemães', 'alemã'],
    en: ['Berlin bear', 'German titles', 'German'],
    es: ['Oso de Berlín', 'títulos alemanes', 'alemana'],
  }),
  defineCountryScope('AR', {
    pt: ['Último tango', 'títulos argentinos', 'argentina'],
    en: ['Last tango', 'Argentine titles', 'Argentine'],
    es: ['Último tango', 'títulos argentinos', 'argentina'],
  }),
  defineCountryScope('MX', {
    pt: ['Sem querer querendo', 'títulos mexicanos', 'mexicana'],
    en: ['Three amigos', 'Mexican titles', 'Mexican'],
    es: ['Sin querer queriendo', 'títulos mexicanos', 'mexicana'],
  }),
  defineCountryScope('KR', {
    pt: ['Onda coreana', 'títulos sul-coreanos', 'coreana'],
    en: ['Korean Wave', 'South Korean titles', 'Korean'],
    es: ['Ola coreana', 'títulos surcoreanos', 'coreana'],
  }),
  defineCountryScope('JP', {
    pt: ['Oitavo samurai', 'títulos japoneses', 'japonesa'],
    en: ['Eighth samurai', 'Japanese titles', 'Japanese'],
    es: ['Octavo samurái', 'títulos japoneses', 'japonesa'],
  }),
  defineCountryScope('CN', {
    pt: ['Tigre e dragão', 'títulos chineses', 'chinesa'],
    en: ['Hidden dragon', 'Chinese titles', 'Chinese'],
    es: ['Tigre y dragón', 'títulos chinos', 'china'],
  }),
  defineCountryScope('IN', {
    pt: ['Passos de Bollywood', 'títulos indianos', 'indiana'],
    en: ['Bollywood moves', 'Indian titles', 'Indian'],
    es: ['Pasos de Bollywood', 'títulos de la India', 'de la India'],
  }),
  defineCountryScope('AU', {
    pt: ['Estrada da fúria', 'títulos australianos', 'australiana'],
    en: ['Road warrior', 'Australian titles', 'Australian'],
    es: ['Furia en el camino', 'títulos australianos', 'australiana'],
  }),
];
