import {inRange} from 'es-toolkit';
import type {LocalizedText} from '../../../i18n/locale.js';
import type {Scope} from './definitionTypes.js';

function defineDecadeScope(decade: number, name: LocalizedText): Scope {
  const isAbbreviated = decade < 2000;
  const digits = isAbbreviated ? decade % 100 : decade;
  const pt = `dos anos ${digits}`;
  const es = isAbbreviated ? `de los años ${digits}` : `de los ${digits}`;
  return {
    id: `decade-${decade}`,
    icon: 'camera',
    texts: {
      pt: [name.pt, `títulos ${pt}`, pt],
      en: [name.en, `titles from the ${decade}s`, `${decade}s`],
      es: [name.es, `títulos ${es}`, es],
    },
    includesEvent: ({title}) => inRange(title?.year ?? 0, decade, decade + 10),
  };
}

export const DECADE_SCOPES: Scope[] = [
  defineDecadeScope(1930, {
    pt: 'Cinema falado',
    en: 'The talkies',
    es: 'Cine sonoro',
  }),
  defineDecadeScope(1940, {
    pt: 'Sempre teremos Paris',
    en: 'We’ll always have Paris',
    es: 'Siempre tendremos París',
  }),
  defineDecadeScope(1950, {
    pt: 'Anos dourados',
    en: 'In glorious Technicolor',
    es: 'Años dorados',
  }),
  defineDecadeScope(1960, {
    pt: 'Uma câmera na mão',
    en: 'New Wave',
    es: 'Nueva ola',
  }),
  defineDecadeScope(1970, {
    pt: 'Embalos de sábado',
    en: 'Disco fever',
    es: 'Fiebre de sábado',
  }),
  defineDecadeScope(1980, {
    pt: 'Fita rebobinada',
    en: 'Be kind, rewind',
    es: 'Cinta rebobinada',
  }),
  defineDecadeScope(1990, {
    pt: 'Rato de locadora',
    en: 'Video store regular',
    es: 'Socio del videoclub',
  }),
  defineDecadeScope(2000, {
    pt: 'Extras do DVD',
    en: 'Bonus features',
    es: 'Extras del DVD',
  }),
  defineDecadeScope(2010, {
    pt: 'Cena pós-créditos',
    en: 'Post-credits scene',
    es: 'Escena poscréditos',
  }),
  defineDecadeScope(2020, {
    pt: 'Em cartaz',
    en: 'Now showing',
    es: 'En cartelera',
  }),
];
