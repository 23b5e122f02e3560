import type {
  TitleDetails,
  User,
  WatchlistItem,
} from '@/services/api/generated/api';
import type {PendingWrite} from './writes';

// Each function overlays pending writes on server data, so that a refetch never
// undoes an edit on screen. Applying a write that the data already includes changes nothing.

export function applyWritesToUser(
  serverUser: User,
  writes: PendingWrite[],
): User {
  return writes
    .filter(write => write.type === 'account')
    .reduce(
      (user, {changes}) => ({
        ...user,
        ...changes,
        notificationPrefs: {
          ...user.notificationPrefs,
          ...changes.notificationPrefs,
        },
      }),
      serverUser,
    );
}

export function applyWritesToWatchlist(
  serverItems: Record<string, WatchlistItem>,
  writes: PendingWrite[],
): Map<string, WatchlistItem> {
  const items = new Map(Object.entries(serverItems));
  for (const write of writes.filter(write => write.type === 'watchlist')) {
    const {
      title,
      deleted,
      updatedAt,
      streamingServices = [],
      hasRentOrBuy = false,
    } = write;
    if (deleted) {
      items.delete(title.id);
    } else {
      items.set(
        title.id,
        serverItems[title.id] ??
          write.restoredItem ?? {
            titleId: title.id,
            title,
            state: streamingServices.length > 0 ? 'available' : 'waiting',
            streamingServices,
            hasRentOrBuy,
            availableSince: null,
            releaseDateBR: title.releaseDateBR,
            addedAt: updatedAt,
            updatedAt,
            deleted,
          },
      );
    }
  }
  return items;
}

export function applyWritesToTitle(
  title: TitleDetails,
  writes: PendingWrite[],
): TitleDetails {
  let viewer = title.viewer;
  for (const write of writes) {
    if (write.type === 'interaction' && write.title.id === title.id) {
      viewer = {...viewer, ...write.changes};
    } else if (write.type === 'rating' && write.title.id === title.id) {
      viewer = write.rating
        ? {
            ...viewer,
            watched: true,
            rating: {...write.rating, updatedAt: write.updatedAt},
          }
        : {...viewer, rating: null};
    }
  }
  const serverStars = title.viewer.rating?.stars ?? 0;
  const stars = viewer.rating?.stars ?? 0;
  return {
    ...title,
    viewer,
    ratingAggregate: {
      count:
        title.ratingAggregate.count -
        Number(serverStars > 0) +
        Number(stars > 0),
      sum: title.ratingAggregate.sum - serverStars + stars,
    },
  };
}
