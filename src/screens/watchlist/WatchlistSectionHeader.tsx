import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {SectionHeader} from '@/components/layout/Section';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {spacing} from '@/styles/tokens';
import type {SectionRow} from './buildWatchlistRows';

interface WatchlistSectionHeaderProps {
  section: SectionRow;
  isListEmpty: boolean;
}

export function WatchlistSectionHeader({
  section: {state, titleCount},
  isListEmpty,
}: WatchlistSectionHeaderProps): ReactNode {
  const {t} = useTranslation('watchlist');
  const {isLargeText} = useScreenLayout();
  return (
    <View
      style={
        isListEmpty && !isLargeText
          ? styles.compactSection
          : styles.spacedSection
      }>
      <SectionHeader
        heading={t(`section.${state}`)}
        caption={t('titleCount', {count: titleCount})}
      />
      {titleCount === 0 && !isListEmpty && (
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {t(`emptySection.${state}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compactSection: {marginBottom: -12},
  spacedSection: {paddingTop: spacing.sm},
  note: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
});
