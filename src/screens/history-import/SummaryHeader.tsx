import {CheckCircleIcon} from '@solar-icons/react-native/bold/check-circle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {
  useOpenTab,
  useStackNavigation,
} from '@/hooks/navigation/useStackNavigation';
import type {HistoryCounts} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {CountTiles} from './CountTiles';
import {IconBadge} from './IconBadge';
import {StepHeading} from './StepHeading';
import {stepStyles} from './stepStyles';

interface SummaryHeaderProps {
  titleCount: number;
  counts: HistoryCounts;
}

export function SummaryHeader({
  titleCount,
  counts,
}: SummaryHeaderProps): ReactNode {
  const {t} = useTranslation('history');
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const {isLargeText} = useScreenLayout();
  return (
    <View style={stepStyles.column}>
      <StepHeading
        illustration={<IconBadge icon={CheckCircleIcon} />}
        heading={t('summary.heading')}
        caption={t('summary.caption', {count: titleCount})}
      />
      <CountTiles counts={counts} />
      <View style={[styles.links, !isLargeText && styles.inlineLinks]}>
        <Button
          isCompact
          variant="secondary"
          label={t('summary.openWatchlist')}
          onPress={() => openTab('WatchlistTab')}
          style={!isLargeText && styles.inlineLink}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('summary.openWatched')}
          onPress={() => navigation.push('Library', {list: 'watched'})}
          style={!isLargeText && styles.inlineLink}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {gap: spacing.sm, marginBottom: 12},
  inlineLinks: {flexDirection: 'row'},
  inlineLink: {flex: 1},
});
