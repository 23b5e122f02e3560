import {mapValues} from 'es-toolkit';
import {DateTime} from 'luxon';
import type {LocalizedText} from '../../../i18n/locale.js';
import type {Scope} from './definitionTypes.js';

function defineMonthScope(month: number, names: LocalizedText): Scope {
  return {
    id: `month-${month}`,
    icon: 'calendar',
    texts: mapValues(names, (name, locale) => [
      name,
      DateTime.utc(2000, month, {locale}).toFormat('LLLL'),
    ]),
    includesEvent: ({brazilTime}) => brazilTime.month === month,
  };
}

export const MONTH_SCOPES: Scope[] = [
  defineMonthScope(1, {
    pt: 'Sessão de férias',
    en: 'Opening night',
    es: 'Noche de estreno',
  }),
  defineMonthScope(2, {
    pt: 'Abre-alas',
    en: 'Carnival reel',
    es: 'Función de carnaval',
  }),
  defineMonthScope(3, {
    pt: 'Tapete vermelho',
    en: 'Red carpet',
    es: 'Alfombra roja',
  }),
  defineMonthScope(4, {
    pt: 'É tudo verdade',
    en: 'It’s all true',
    es: 'Todo es verdad',
  }),
  defineMonthScope(5, {
    pt: 'Rumo a Cannes',
    en: 'Off to Cannes',
    es: 'Rumbo a Cannes',
  }),
  defineMonthScope(6, {
    pt: 'Arraiá da pipoca',
    en: 'Intermission',
    es: 'Intermedio',
  }),
  defineMonthScope(7, {
    pt: 'Temporada de blockbusters',
    en: 'Blockbuster season',
    es: 'Temporada taquillera',
  }),
  defineMonthScope(8, {
    pt: 'Rumo a Gramado',
    en: 'Off to Gramado',
    es: 'Rumbo a Gramado',
  }),
  defineMonthScope(9, {
    pt: 'Leão de Veneza',
    en: 'Lion of Venice',
    es: 'León de Venecia',
  }),
  defineMonthScope(10, {
    pt: 'Mês da Mostra',
    en: 'Spooky season',
    es: 'Temporada de sustos',
  }),
  defineMonthScope(11, {
    pt: 'Cotado para o prêmio',
    en: 'For your consideration',
    es: 'Candidato al premio',
  }),
  defineMonthScope(12, {
    pt: 'Créditos finais',
    en: 'Closing credits',
    es: 'Créditos finales',
  }),
];
