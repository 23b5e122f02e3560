import {formatList} from '../../i18n/formatList.js';
import type {LocalizedText} from '../../i18n/locale.js';
import type {IsoDate} from '../../time/brazilDate.js';
import type {StreamingService} from '../catalog/streamingServiceSummary.js';

const DAY_AND_MONTH = {day: 'numeric', month: 'long', timeZone: 'UTC'} as const;

const DATE_FORMATS = {
  pt: new Intl.DateTimeFormat('pt-BR', DAY_AND_MONTH),
  en: new Intl.DateTimeFormat('en', DAY_AND_MONTH),
  es: new Intl.DateTimeFormat('es', DAY_AND_MONTH),
};

function addPortuguesePreposition({
  name,
  nameGender,
}: StreamingService): string {
  return `${nameGender === 'feminine' ? 'à' : 'ao'} ${name}`;
}

export function describeArrival(
  name: LocalizedText,
  services: StreamingService[],
): LocalizedText {
  const serviceNames = services.map(service => service.name);
  return {
    pt: `${name.pt} chegou ${formatList(services.map(addPortuguesePreposition), 'pt')}.`,
    en: `${name.en} is now on ${formatList(serviceNames, 'en')}.`,
    es: `${name.es} llegó a ${formatList(serviceNames, 'es')}.`,
  };
}

// A device can fetch an alert days late, so these state the date and never
// say "today" or "tomorrow".

function formatDate(isoDate: IsoDate): LocalizedText {
  const date = new Date(isoDate);
  return {
    pt: DATE_FORMATS.pt.format(date).replace(/^1 /, '1º '),
    en: DATE_FORMATS.en.format(date),
    es: DATE_FORMATS.es.format(date),
  };
}

export function describeUpcomingRelease(
  name: LocalizedText,
  releaseDate: IsoDate,
): LocalizedText {
  const date = formatDate(releaseDate);
  return {
    pt: `${name.pt} estreia em ${date.pt}.`,
    en: `${name.en} premieres on ${date.en}.`,
    es: `${name.es} se estrena el ${date.es}.`,
  };
}

export function describePastRelease(
  name: LocalizedText,
  releaseDate: IsoDate,
): LocalizedText {
  const date = formatDate(releaseDate);
  return {
    pt: `${name.pt} estreou em ${date.pt}.`,
    en: `${name.en} premiered on ${date.en}.`,
    es: `${name.es} se estrenó el ${date.es}.`,
  };
}

export const ALERT_HEADINGS = {
  arrival: {
    pt: 'Chegou ao streaming',
    en: 'Now streaming',
    es: 'Ya está en streaming',
  },
  d7: {
    pt: 'A estreia está chegando',
    en: 'Coming soon',
    es: 'Se acerca el estreno',
  },
  d0: {pt: 'A espera acabou', en: 'The wait is over', es: 'Se acabó la espera'},
} satisfies Record<string, LocalizedText>;
