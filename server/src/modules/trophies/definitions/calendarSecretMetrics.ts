import type {DateTime} from 'luxon';
import {defineSecretMetric} from './defineSecretMetric.js';
import type {MeasureEvent, TrophyMetric} from './definitionTypes.js';

const FRIDAY = 5;

function countMatchesAt(
  isIncluded: (brazilTime: DateTime) => boolean,
): MeasureEvent {
  return ({event, brazilTime}) =>
    Number(event.type === 'matchFinished' && isIncluded(brazilTime));
}

export const CALENDAR_SECRET_METRICS: TrophyMetric[] = [
  defineSecretMetric(1, {
    category: 'volume',
    tier: 'bronze',
    icon: 'moon',
    measureEvent: countMatchesAt(({hour}) => hour === 0),
    texts: {
      pt: [
        'Sessão da meia-noite',
        'Termine uma partida entre meia-noite e 1h, no horário de Brasília',
      ],
      en: [
        'Midnight screening',
        'Finish a match between midnight and 1 a.m., Brasília time',
      ],
      es: [
        'Función de medianoche',
        'Termina una partida entre la medianoche y la 1:00, hora de Brasilia',
      ],
    },
  }),
  defineSecretMetric(2, {
    category: 'volume',
    tier: 'bronze',
    icon: 'tv',
    measureEvent: countMatchesAt(
      ({hour, weekday}) => hour === 15 && weekday <= FRIDAY,
    ),
    texts: {
      pt: [
        'Sessão da tarde',
        'Termine uma partida de segunda a sexta, entre 15h e 16h, no horário de Brasília',
      ],
      en: [
        'Ferris’s day off',
        'Finish a match on a weekday between 3 and 4 p.m., Brasília time',
      ],
      es: [
        'Función de la tarde',
        'Termina una partida de lunes a viernes, entre las 15:00 y las 16:00, hora de Brasilia',
      ],
    },
  }),
  defineSecretMetric(3, {
    category: 'season',
    tier: 'silver',
    icon: 'ghost',
    measureEvent: countMatchesAt(
      ({day, weekday}) => day === 13 && weekday === FRIDAY,
    ),
    texts: {
      pt: [
        'Jason mandou lembranças',
        'Termine uma partida em uma sexta-feira 13',
      ],
      en: ['Jason says hi', 'Finish a match on Friday the 13th'],
      es: ['Saludos de Jason', 'Termina una partida un viernes 13'],
    },
  }),
  defineSecretMetric(4, {
    category: 'season',
    tier: 'gold',
    icon: 'rocket',
    measureEvent: countMatchesAt(({month, day}) => month === 5 && day === 4),
    texts: {
      pt: [
        'A Força está com você',
        'Termine uma partida em 4 de maio, o Dia de Star Wars',
      ],
      en: ['May the Fourth', 'Finish a match on May 4, Star Wars Day'],
      es: [
        'La Fuerza te acompaña',
        'Termina una partida el 4 de mayo, el Día de Star Wars',
      ],
    },
  }),
  defineSecretMetric(5, {
    category: 'season',
    tier: 'gold',
    icon: 'clock',
    measureEvent: countMatchesAt(({month, day}) => month === 2 && day === 2),
    texts: {
      pt: [
        'Feitiço do tempo',
        'Termine uma partida em 2 de fevereiro, o Dia da Marmota',
      ],
      en: [
        'Rise and shine, campers',
        'Finish a match on February 2, Groundhog Day',
      ],
      es: [
        'Hechizo del tiempo',
        'Termina una partida el 2 de febrero, el Día de la Marmota',
      ],
    },
  }),
  defineSecretMetric(6, {
    category: 'season',
    tier: 'gold',
    icon: 'bolt',
    measureEvent: countMatchesAt(({month, day}) => month === 10 && day === 21),
    texts: {
      pt: [
        '1,21 gigawatts',
        'Termine uma partida em 21 de outubro, o dia em que Marty McFly chega ao futuro',
      ],
      en: [
        '1.21 gigawatts',
        'Finish a match on October 21, the day Marty McFly reaches the future',
      ],
      es: [
        '1.21 gigawatts',
        'Termina una partida el 21 de octubre, el día en que Marty McFly llega al futuro',
      ],
    },
  }),
  defineSecretMetric(7, {
    category: 'season',
    tier: 'gold',
    icon: 'star',
    measureEvent: countMatchesAt(({month, day}) => month === 12 && day === 25),
    texts: {
      pt: ['Esqueceram de mim', 'Termine uma partida no dia de Natal'],
      en: ['Home alone', 'Finish a match on Christmas Day'],
      es: ['Mi pobre angelito', 'Termina una partida el día de Navidad'],
    },
  }),
  defineSecretMetric(8, {
    category: 'season',
    tier: 'gold',
    icon: 'clapperboard',
    measureEvent: countMatchesAt(({month, day}) => month === 6 && day === 19),
    texts: {
      pt: [
        'Uma ideia na cabeça',
        'Termine uma partida em 19 de junho, o Dia do Cinema Brasileiro',
      ],
      en: ['Made in Brazil', 'Finish a match on June 19, Brazilian Cinema Day'],
      es: [
        'Hecho en Brasil',
        'Termina una partida el 19 de junio, el Día del Cine Brasileño',
      ],
    },
  }),
];
