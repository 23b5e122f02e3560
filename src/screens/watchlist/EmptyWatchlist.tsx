import {BookmarkIcon} from '@solar-icons/react-native/bold/bookmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {TrendingButton} from '@/components/titles/TrendingButton';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';

export function EmptyWatchlist(): ReactNode {
  const {t} = useTranslation('watchlist');
  const navigation = useStackNavigation();
  return (
    <EmptyState icon={BookmarkIcon} message={t('empty.message')}>
      <TrendingButton />
      <Button
        label={t('empty.import')}
        variant="link"
        onPress={() => navigation.push('HistoryImport')}
      />
    </EmptyState>
  );
}
