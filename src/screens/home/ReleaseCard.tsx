import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ArtworkCard} from '@/components/artwork/ArtworkCard';
import {AppText} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import type {TitleSummary} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';

const HEIGHT_RATIO = 0.62;
const MAX_HEIGHT = 260;

export function getReleaseCardHeight(width: number): number {
  return Math.min(width * HEIGHT_RATIO, MAX_HEIGHT);
}

interface ReleaseCardProps {
  title: TitleSummary;
  width: number;
  /** Drawn at the right of the name. */
  children?: ReactNode;
}

export function ReleaseCard({
  title,
  width,
  children,
}: ReleaseCardProps): ReactNode {
  const openTitle = useOpenTitle();
  const {isLargeText} = useScreenLayout();
  const {formatRuntime, formatTitleType} = useFormatters();
  const caption = joinDetails([
    formatTitleType(title),
    title.runtimeMinutes && formatRuntime(title.runtimeMinutes),
  ]);
  return (
    <ArtworkCard
      label={`${title.name}, ${caption}`}
      backdropPath={title.backdropPath}
      width={width}
      minHeight={getReleaseCardHeight(width)}
      onPress={() => openTitle(title.id)}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant={isLargeText ? 'bodyStrong' : 'section'}
            color="onColor"
            numberOfLines={isLargeText ? 4 : 2}>
            {title.name}
          </AppText>
          <AppText variant="caption" color="onColor">
            {caption}
          </AppText>
        </View>
        {children}
      </View>
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  texts: {flex: 1},
});
