import type {
  MatchFinishedEvent,
  ProgressChangedEvent,
  QuestionAnsweredEvent,
  TitleMarkedEvent,
  TitleRatedEvent,
} from '../trophyEvents.js';
import type {MeasureEvent} from './definitionTypes.js';

/** Counts only the first correct answer to each question. */
export function countCorrectAnswers(
  isIncluded: (answer: QuestionAnsweredEvent) => boolean = () => true,
): MeasureEvent {
  return ({event, isRepeat}) =>
    Number(
      event.type === 'questionAnswered' &&
        event.isCorrect &&
        !isRepeat &&
        isIncluded(event),
    );
}

/** Counts each title once. */
export function countTitles(
  type: (TitleRatedEvent | TitleMarkedEvent)['type'],
): MeasureEvent {
  return ({event, isRepeat}) => Number(event.type === type && !isRepeat);
}

/** `true` counts as 1. */
export function measureMatch(
  getValue: (match: MatchFinishedEvent) => number | boolean,
): MeasureEvent {
  return ({event}) =>
    event.type === 'matchFinished' ? Number(getValue(event)) : 0;
}

export function measureProgress(
  field: Exclude<keyof ProgressChangedEvent, 'type'>,
): MeasureEvent {
  return ({event}) =>
    event.type === 'progressChanged' ? (event[field] ?? 0) : 0;
}
