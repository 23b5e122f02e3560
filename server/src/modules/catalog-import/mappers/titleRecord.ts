import type {
  credits,
  franchises,
  offers,
  PersonRow,
  seasons,
  streamingServices,
  titleDetails,
  TitleRow,
} from '../../../db/schema/catalog.js';

export type FranchiseRecord = Omit<typeof franchises.$inferSelect, 'fetchedAt'>;
export type PersonRecord = Pick<
  PersonRow,
  'id' | 'name' | 'gender' | 'profilePath' | 'popularity'
>;
export type SeasonRecord = Omit<typeof seasons.$inferSelect, 'titleId'>;
export type StreamingServiceRecord = typeof streamingServices.$inferSelect;

export interface CreditRecord extends Omit<
  typeof credits.$inferSelect,
  'titleId' | 'personId'
> {
  person: PersonRecord;
}

export interface OfferRecord {
  type: typeof offers.$inferSelect.type;
  streamingService: StreamingServiceRecord;
}

/** Everything that is stored for one title. */
export interface TitleRecord {
  title: Omit<TitleRow, 'fetchedAt' | 'deletedAt'>;
  details: Omit<typeof titleDetails.$inferSelect, 'titleId'>;
  franchise: FranchiseRecord | null;
  seasons: SeasonRecord[];
  /** Null when the response has no credits; the stored ones are kept. */
  credits: CreditRecord[] | null;
  /** Null when the response has no providers; the stored offers are kept. */
  offers: OfferRecord[] | null;
}

export function listCreditedPeople(records: TitleRecord[]): PersonRecord[] {
  return records
    .flatMap(record => record.credits ?? [])
    .map(({person}) => person);
}
