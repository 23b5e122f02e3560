import {useTranslation} from 'react-i18next';
import type {LevelProgress} from '@/services/api/generated/api';

/** Returns how far the player is through the level, as a fraction and as the XP that remains. */
export function useLevelCompletion({
  xp,
  levelStartXp,
  nextLevelXp,
}: LevelProgress): {fraction: number; caption: string} {
  const {t} = useTranslation('quiz');
  if (nextLevelXp === null) {
    return {fraction: 1, caption: t('level.max')};
  }
  return {
    fraction: (xp - levelStartXp) / (nextLevelXp - levelStartXp),
    caption: t('level.remainingXp', {count: nextLevelXp - xp}),
  };
}
