import type {
  Level,
  OfflineMatchUpload,
  Progress,
} from '@/services/api/generated/api';
import {enqueueWrite} from '@/services/sync/enqueueWrite';
import {
  recordPracticeEnding,
  selectActivePracticeMatch,
} from '@/store/practiceSlice';
import type {AppThunk} from '@/store/storeTypes';
import {toDeviceDate} from '@/utils/calendarDates';
import {addStreakDate, findLevelProgress} from './practiceProgress';
import type {PracticeMatch} from './quizTypes';
import {calculatePracticeXp} from './reviewPracticeAnswers';

function createUpload({
  id,
  questions,
  optionIndexes,
}: PracticeMatch): OfflineMatchUpload {
  return {
    id,
    offline: true,
    abandoned: optionIndexes.length < questions.length,
    deviceDate: toDeviceDate(new Date()),
    answers: questions
      .slice(0, optionIndexes.length)
      .map((question, questionIndex) => ({
        questionId: question.id,
        optionKey:
          question.optionKeys.find(
            (_key, optionIndex) => optionIndex === optionIndexes[questionIndex],
          ) ?? null,
      })),
  };
}

/**
 * Ends the on-device match, finished or not, and queues its upload.
 * @param progress The player's progress before the match, if the device knows it.
 */
export function endPracticeMatch(
  progress: Progress | undefined,
  levels: Level[],
): AppThunk<void> {
  return (dispatch, getState) => {
    const match = selectActivePracticeMatch(getState());
    if (match === null) {
      return;
    }
    const upload = createUpload(match);
    const totalXp = (progress?.xp ?? 0) + calculatePracticeXp(match);
    const progressChange = progress
      ? {
          levelBefore: findLevelProgress(levels, progress.xp),
          levelAfter: findLevelProgress(levels, totalXp),
          streakDays: upload.abandoned
            ? progress.streakDays
            : addStreakDate(progress, upload.deviceDate).streakDays,
        }
      : null;

    if (upload.answers.length > 0) {
      void dispatch(enqueueWrite({type: 'practiceMatch', upload, totalXp}));
    }
    for (const report of match.reports) {
      void dispatch(
        enqueueWrite({type: 'questionReport', matchId: match.id, report}),
      );
    }
    dispatch(recordPracticeEnding({date: upload.deviceDate, progressChange}));
  };
}
