import type {
  AnswerOutcome,
  AnswerRequest,
  Match,
  MatchQuestion,
  MatchResult,
  PracticeQuestion,
  QuestionReport,
} from '@/services/api/generated/api';
import type {IsoDate} from '@/utils/calendarDates';

type ProgressChange = Pick<
  MatchResult,
  'levelBefore' | 'levelAfter' | 'streakDays'
>;

export interface PracticeEnding {
  date: IsoDate;
  /** Null when the device has never received the account's progress. */
  progressChange: ProgressChange | null;
}

/** A match played on the device, from the practice pack. */
export interface PracticeMatch {
  id: string;
  questions: PracticeQuestion[];
  practiceXp: number;
  /** The chosen option of each answered question. */
  optionIndexes: AnswerRequest['optionIndex'][];
  /** Held until the match ends, because the server accepts reports only for a match that it has. */
  reports: QuestionReport[];
  ending: PracticeEnding | null;
}

export type RevealedAnswer = Omit<
  AnswerOutcome,
  'score' | 'isLastQuestion' | 'rankingStrip'
>;

export interface QuestionTimer {
  /** By the device's clock. */
  deadlineMs: number;
  durationMs: number;
}

/** What the match components show and call, whether the server or the device runs the match. */
export interface MatchSession extends Pick<
  Match,
  | 'id'
  | 'mode'
  | 'isRanked'
  | 'questionCount'
  | 'answerResults'
  | 'score'
  | 'rankingStrip'
> {
  question: MatchQuestion;
  timer: QuestionTimer | null;
  /** The answer to `question`, from the moment it is chosen. */
  answer: AnswerRequest | null;
  outcome: RevealedAnswer | null;
  failedRequest: 'answer' | 'question' | null;
  isAdvancing: boolean;
  submitAnswer(optionIndex: number | null): void;
  advanceMatch(): void;
  /** Resolves to false when the match stays unfinished. */
  quitMatch(): Promise<boolean>;
}

/** An ended match, whether the server or the device scored it. */
export interface MatchSummary
  extends
    Pick<
      Match,
      | 'id'
      | 'mode'
      | 'scope'
      | 'status'
      | 'date'
      | 'isRanked'
      | 'questionCount'
      | 'answerResults'
    >,
    Pick<
      MatchResult,
      'score' | 'correctCount' | 'xpGained' | 'unlockedTrophies' | 'review'
    > {
  progressChange: ProgressChange | null;
}
