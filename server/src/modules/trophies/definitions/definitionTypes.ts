import type {DateTime} from 'luxon';
import type {TitleRow} from '../../../db/schema/catalog.js';
import type {LocalizedText} from '../../../i18n/locale.js';
import type {TrophyCategory, TrophyIcon, TrophyTier} from '../schemas.js';
import type {TrophyEvent} from '../trophyEvents.js';

export type EventTitle = Pick<
  TitleRow,
  | 'id'
  | 'type'
  | 'isDrama'
  | 'year'
  | 'genreIds'
  | 'countryCodes'
  | 'runtimeMinutes'
>;

export interface EventContext {
  event: TrophyEvent;
  title: EventTitle | undefined;
  /** True when the user has already sent this title event, or answered this question correctly. */
  isRepeat: boolean;
  brazilTime: DateTime;
}

/** Returns the event's value for a metric; 0 when the event does not affect it. */
export type MeasureEvent = (context: EventContext) => number;

/** A subset of events, such as those about horror titles. */
export interface Scope {
  id: string;
  icon: TrophyIcon;
  /** Replaces `{name}` in a metric's name. */
  name: LocalizedText;
  /** Replaces `{subject}` in a metric's condition. */
  subject: LocalizedText;
  /** Replaces `{label}` in a metric's name. */
  label?: LocalizedText;
  includesEvent(context: EventContext): boolean;
}

export interface Metric {
  /** Stored in counter and trophy ids, so it must never change. */
  id: string;
  measureEvent: MeasureEvent;
  /** Defaults to `sum`. */
  aggregation?: 'sum' | 'max';
  /** Without scopes, the metric has one counter for all events. */
  scopes?: Scope[];
}

export interface TrophyMetric extends Metric {
  category: TrophyCategory;
  isSecret?: boolean;
  /** Defaults to the scope's icon. */
  icon?: TrophyIcon;
  thresholds: Partial<Record<TrophyTier, number>>;
  name: LocalizedText;
  /** `{count}` is the threshold. */
  condition: LocalizedText;
  /** The condition for a threshold of 1. */
  singularCondition?: LocalizedText;
}

export interface TrophyDefinition {
  id: string;
  counterId: string;
  threshold: number;
  category: TrophyCategory;
  tier: TrophyTier;
  isSecret: boolean;
  icon: TrophyIcon;
  name: LocalizedText;
  condition: LocalizedText;
}
