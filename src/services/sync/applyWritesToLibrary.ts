import type {LibraryItem, LibraryList} from '@/services/api/generated/api';
import type {PendingWrite} from './writes';

type LibraryWrite = Extract<PendingWrite, {type: 'rating' | 'interaction'}>;

/** Returns whether the title is in `list` after `write`, or undefined when the write does not affect that list. */
function getMembership(
  write: LibraryWrite,
  list: LibraryList,
): boolean | undefined {
  const membership: Partial<Record<LibraryList, boolean>> =
    write.type === 'interaction'
      ? {watched: write.changes.watched, favorites: write.changes.favorite}
      : {ratings: write.rating !== null, ...(write.rating && {watched: true})};
  return membership[list];
}

/** Overlays pending writes on a list whose newest item is first. */
export function applyWritesToLibrary<Item extends Pick<LibraryItem, 'title'>>(
  serverItems: Item[],
  list: LibraryList,
  writes: PendingWrite[],
): (Item | LibraryItem)[] {
  return writes
    .filter(write => write.type === 'rating' || write.type === 'interaction')
    .reduce<(Item | LibraryItem)[]>((items, write) => {
      const {title, updatedAt} = write;
      const isListed = getMembership(write, list);
      if (isListed === undefined) {
        return items;
      }
      const otherItems = items.filter(item => item.title.id !== title.id);
      const rating =
        write.type === 'rating' && write.rating
          ? {...write.rating, updatedAt}
          : null;
      return isListed ? [{title, rating}, ...otherItems] : otherItems;
    }, serverItems);
}
