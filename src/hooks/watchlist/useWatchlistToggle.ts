import {useTranslation} from 'react-i18next';
import type {TitleSummary, WatchlistItem} from '@/services/api/generated/api';
import {selectWatchlist} from '@/store/selectors';
import {playSelectionHaptic} from '@/utils/haptics';
import {toTitleSummary} from '@/utils/toTitleSummary';
import {useShowToast} from '../feedback/useShowToast';
import {useAppSelector} from '../store/useStore';
import {useEnqueueWrite} from '../store/useWriteQueue';

/** @param availability When known, it puts a title added offline in the right section. */
export function useWatchlistToggle(
  title: TitleSummary,
  availability?: Pick<WatchlistItem, 'streamingServices' | 'hasRentOrBuy'>,
): {isListed: boolean; toggleListed(): void} {
  const {t} = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useShowToast();
  const item = useAppSelector(state => selectWatchlist(state).get(title.id));
  const isListed = item !== undefined;

  function toggleListed(): void {
    const write = {
      type: 'watchlist',
      title: toTitleSummary(title),
      ...availability,
    } as const;
    playSelectionHaptic();
    enqueueWrite({...write, deleted: isListed});
    if (isListed) {
      showToast({
        tone: 'success',
        message: t('removedFromWatchlist', {name: title.name}),
        undoWrite: {...write, deleted: false, restoredItem: item},
      });
    }
  }

  return {isListed, toggleListed};
}
