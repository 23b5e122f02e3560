import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/hooks/useFormatters';
import type {TitleDetails} from '@/services/api/generated/api';
import {joinDetails} from '@/utils/joinDetails';

const MAX_GENRE_COUNT = 2;

/** Returns a line such as "2002 • 2h 10min • Crime, Drama". */
export function useTitleCaption(title: TitleDetails): string {
  const {t} = useTranslation('title');
  const {formatRuntime, formatTitleType} = useFormatters();
  const caption = joinDetails([
    title.year,
    title.seasonCount
      ? t('seasonCount', {count: title.seasonCount})
      : formatRuntime(title.runtimeMinutes ?? 0),
    title.genres
      .slice(0, MAX_GENRE_COUNT)
      .map(({name}) => name)
      .join(', '),
  ]);
  return caption || formatTitleType(title);
}
