import type {
  AccountChanges,
  AnswerRequest,
  OfflineMatchUpload,
  QuestionReport,
  Rating,
  StreamingService,
  TitleSummary,
  WatchlistItem,
} from '@/services/api/generated/api';

export const GUEST_OWNER_ID = 'guest';

/** A write carries enough of its title for lists to show it before the server answers. */
export type Write =
  | {
      type: 'watchlist';
      title: TitleSummary;
      deleted: boolean;
      streamingServices?: StreamingService[];
      hasRentOrBuy?: boolean;
      /** The removed item, when the write undoes its removal. */
      restoredItem?: WatchlistItem;
    }
  | {
      type: 'interaction';
      title: TitleSummary;
      changes: {favorite?: boolean; watched?: boolean};
    }
  /** A null `rating` deletes it. */
  | {
      type: 'rating';
      title: TitleSummary;
      rating: Pick<Rating, 'stars' | 'review'> | null;
    }
  | {type: 'resume'; title: TitleSummary}
  | {type: 'account'; changes: AccountChanges}
  | {type: 'answer'; matchId: string; answer: AnswerRequest}
  | {type: 'questionReport'; matchId: string; report: QuestionReport}
  /** `totalXp` is the player's XP after the match, as far as the device knew it. */
  | {type: 'practiceMatch'; upload: OfflineMatchUpload; totalXp: number};

export type PendingWrite = Write & {
  id: string;
  /** A user id, or `GUEST_OWNER_ID`. */
  ownerId: string;
  /** When the user made the edit, by the device's clock. */
  updatedAt: string;
};
