import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import type {TitleSummary} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Poster, POSTER_HEIGHT_RATIO} from './Poster';

const POSTER_WIDTH = 44;
const SKELETON_ROW_COUNT = 4;

export function TitleRowsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock
            width={POSTER_WIDTH}
            height={POSTER_WIDTH * POSTER_HEIGHT_RATIO}
            style={styles.poster}
          />
          <SkeletonBlock width="55%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

interface TitleRowProps {
  title: TitleSummary;
  onPress(): void;
}

export function TitleRow({title, onPress}: TitleRowProps): ReactNode {
  const {formatTypeAndYear} = useFormatters();
  return (
    <Touchable
      label={title.year ? `${title.name}, ${title.year}` : title.name}
      onPress={onPress}
      style={styles.row}>
      <Poster title={title} width={POSTER_WIDTH} style={styles.poster} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatTypeAndYear(title)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  poster: {borderRadius: 8},
  texts: {flex: 1},
});
