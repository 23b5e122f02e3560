import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import type {TitleDetails} from '@/services/api/generated/api';
import {joinDetails} from '@/utils/joinDetails';

/** About one line beside the poster. */
const MAX_CAPTION_LENGTH = 36;

/** Returns a line such as "2002 • 2h 10min • Crime, Drama", with the second genre only if it fits. */
export function useTitleCaption(title: TitleDetails): string {
  const {t} = useTranslation('title');
  const {formatRuntime, formatTitleType} = useFormatters();
  const duration = title.seasonCount
    ? t('seasonCount', {count: title.seasonCount})
    : formatRuntime(title.runtimeMinutes ?? 0);

  function formatCaption(genreCount: number): string {
    const genreNames = title.genres.slice(0, genreCount).map(({name}) => name);
    return joinDetails([
      title.year,
      duration,
      genreNames.join(', ') || formatTitleType(title),
    ]);
  }

  const caption = formatCaption(2);
  return caption.length <= MAX_CAPTION_LENGTH ? caption : formatCaption(1);
}
