/** A builder match has the mode of its rules: `competitive` or `practice`. */
type TrophyMatchMode = 'daily' | 'competitive' | 'quote' | 'practice';

/** Sent once per answer, wrong answers and timeouts included. */
export interface QuestionAnsweredEvent {
  type: 'questionAnswered';
  questionId: string;
  titleId: string;
  mode: TrophyMatchMode;
  template: string;
  /** From 1 (easy) to 3 (hard). */
  difficulty: number;
  isCorrect: boolean;
  /** Null in a mode without a timer. */
  elapsedMs: number | null;
}

/** Sent once when a match's last question is answered; never for a match that was quit. */
export interface MatchFinishedEvent {
  type: 'matchFinished';
  mode: TrophyMatchMode;
  /** True for a match from the quiz builder. */
  hasScope: boolean;
  /** Whether each answer was correct, in question order. */
  results: boolean[];
  points: number;
}

/** Carries current totals, not increments. Omit the ones that did not change. */
export interface ProgressChangedEvent {
  type: 'progressChanged';
  level?: number;
  streakDays?: number;
  weeklyPoints?: number;
  monthlyPoints?: number;
  globalPoints?: number;
}

export interface TitleRatedEvent {
  type: 'titleRated';
  titleId: string;
  stars: number;
}

export interface TitleMarkedEvent {
  type: 'titleReviewed' | 'titleFavorited' | 'titleWatched' | 'titleListed';
  titleId: string;
}

/** Sent by the `award-season-trophies` job only. */
export interface PeriodClosedEvent {
  type: 'weekClosed' | 'monthClosed';
  position: number;
}

/** A title event may be sent repeatedly: only the first of its type per title counts. */
export type TrophyEvent =
  | QuestionAnsweredEvent
  | MatchFinishedEvent
  | ProgressChangedEvent
  | TitleRatedEvent
  | TitleMarkedEvent
  | PeriodClosedEvent;
