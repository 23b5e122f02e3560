import {BookmarkIcon} from '@solar-icons/react-native/bold/bookmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {TrendingButton} from '@/components/titles/TrendingButton';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';

export function EmptyWatchlist(): ReactNode {
  const {t} = useTranslation('watchlist');
  const navigation = useStackNavigation();
  const {isTablet} = useScreenLayout();
  return (
    <View style={isTablet && styles.tabletContainer}>
      <EmptyState icon={BookmarkIcon} message={t('empty.message')}>
        <TrendingButton />
        <Button
          label={t('empty.import')}
          variant="link"
          onPress={() => navigation.push('HistoryImport')}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({tabletContainer: {paddingTop: '18%'}});
