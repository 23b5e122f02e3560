import {mapValues} from 'es-toolkit';
import {formatList} from '../../i18n/formatList.js';
import type {NewNotification} from '../notifications/enqueueNotifications.js';
import {describeTrophies} from './describeTrophies.js';

const SINGULAR_HEADING = {
  pt: 'Novo troféu',
  en: 'New trophy',
  es: 'Nuevo trofeo',
};
const PLURAL_HEADING = {
  pt: 'Novos troféus',
  en: 'New trophies',
  es: 'Nuevos trofeos',
};
const BODY_PREFIX = {
  pt: 'O ranking fechou e você conquistou',
  en: 'The ranking has closed and you earned',
  es: 'El ranking cerró y ganaste',
};

/** One notification names all the trophies, because a first place unlocks three at once. */
export function createTrophyNotification(
  userId: string,
  trophyIds: string[],
): NewNotification {
  return {
    userId,
    type: 'trophy',
    titleId: null,
    heading: trophyIds.length === 1 ? SINGULAR_HEADING : PLURAL_HEADING,
    body: mapValues(BODY_PREFIX, (prefix, locale) => {
      const names = describeTrophies(trophyIds, locale).map(
        ({name}) => `“${name}”`,
      );
      return `${prefix} ${formatList(names, locale)}.`;
    }),
  };
}
