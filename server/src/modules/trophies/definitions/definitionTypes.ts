import type {DateTime} from 'luxon';
import type {TitleRow} from '../../../db/schema/catalog.js';
import type {Locale, LocalizedText} from '../../../i18n/locale.js';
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
  /** Each part replaces the placeholder of the same name in a metric's texts. */
  texts: Record<Locale, [name: string, subject: string, modifier?: string]>;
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
  /** `{count}` is the threshold; `singularCondition` is for a threshold of 1. */
  texts: Record<
    Locale,
    [name: string, condition: string, singularCondition?: string]
  >;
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
