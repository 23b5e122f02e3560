import {useTranslation} from 'react-i18next';
import type {RankingEntry} from '@/services/api/generated/api';

/** Returns the name to show for `entry`, and what a screen reader announces. */
export function useEntryTexts({
  displayName,
  isCurrentUser,
  position,
  points,
}: RankingEntry): {name: string; label: string} {
  const {t} = useTranslation('rankings');
  const name = isCurrentUser ? t('you') : (displayName ?? t('anonymous'));
  return {name, label: t('entry', {position, name, points})};
}
