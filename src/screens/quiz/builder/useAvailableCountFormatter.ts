import {useTranslation} from 'react-i18next';
import {MAX_QUESTION_COUNT} from '@/services/quiz/questionCountLimits';

/** The server stops counting a scope's questions at `MAX_QUESTION_COUNT`. */
export function useAvailableCountFormatter(): (count: number) => string {
  const {t} = useTranslation('quiz');
  return count =>
    count < MAX_QUESTION_COUNT
      ? t('builder.availableCount', {count})
      : t('builder.cappedCount', {maxCount: MAX_QUESTION_COUNT});
}
