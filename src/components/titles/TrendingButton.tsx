import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {Button} from '../base/Button';

/** Opens the unfiltered catalog, most popular first. */
export function TrendingButton(): ReactNode {
  const {t} = useTranslation('watchlist');
  const navigation = useStackNavigation();
  return (
    <Button
      label={t('empty.browse')}
      onPress={() =>
        navigation.push('TitleList', {heading: t('empty.trending')})
      }
    />
  );
}
