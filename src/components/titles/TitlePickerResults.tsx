import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '@/hooks/useFormatters';
import {useSearch} from '@/hooks/useSearch';
import type {TitleSummary} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {getErrorMessage} from '@/utils/apiErrors';
import {AppText} from '../base/AppText';
import {Button} from '../base/Button';
import {Touchable} from '../base/Touchable';
import {Banner} from '../feedback/Banner';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {Poster, POSTER_HEIGHT_RATIO} from './Poster';

const POSTER_WIDTH = 44;
const SKELETON_ROW_COUNT = 4;

function RowsSkeleton(): ReactNode {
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

interface TitlePickerResultsProps {
  query: string;
  onSelect(title: TitleSummary): void;
}

export function TitlePickerResults({
  query,
  onSelect,
}: TitlePickerResultsProps): ReactNode {
  const {t} = useTranslation(['search', 'common']);
  const search = useSearch({query});
  if (search.isPending) {
    return <RowsSkeleton />;
  }
  return (
    <>
      {search.data?.titles.map(title => (
        <TitleRow
          key={title.id}
          title={title}
          onPress={() => onSelect(title)}
        />
      ))}
      {search.data?.titles.length === 0 && (
        <AppText color="secondaryText" align="center" style={styles.message}>
          {t('picker.noResults')}
        </AppText>
      )}
      {search.isError && (
        <Banner
          message={getErrorMessage(search.error)}
          action={{label: t('common:retry'), onPress: search.refetch}}
        />
      )}
      {search.hasNextPage && (
        <Button
          variant="link"
          label={t('picker.showMore')}
          isBusy={search.isFetchingNextPage}
          onPress={() => search.fetchNextPage()}
        />
      )}
    </>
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
  message: {padding: spacing.lg},
});
