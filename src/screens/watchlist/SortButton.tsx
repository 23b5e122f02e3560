import {SortVerticalIcon} from '@solar-icons/react-native/linear/sort-vertical';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/base/IconButton';
import {OptionSheet} from '@/components/feedback/OptionSheet';
import {useWatchlistSortOrder} from '@/hooks/watchlist/useWatchlist';
import type {WatchlistSortOrder} from '@/store/deviceSettingsSlice';

const SORT_ORDERS: WatchlistSortOrder[] = [
  'recent',
  'name',
  'release',
  'runtime',
];

export function SortButton(): ReactNode {
  const {t} = useTranslation('watchlist');
  const {sortOrder, setSortOrder} = useWatchlistSortOrder();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={SortVerticalIcon}
        label={t('sort.heading')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        heading={t('sort.heading')}
        options={SORT_ORDERS.map(value => ({value, label: t(`sort.${value}`)}))}
        selectedValue={sortOrder}
        onSelect={setSortOrder}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
