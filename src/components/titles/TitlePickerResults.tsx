import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSearch} from '@/hooks/catalog/useSearch';
import type {TitleSummary} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {getErrorMessage} from '@/utils/apiErrors';
import {AppText} from '../base/AppText';
import {Button} from '../base/Button';
import {Banner} from '../feedback/Banner';
import {TitleRow, TitleRowsSkeleton} from './TitleRow';

interface TitlePickerResultsProps {
  query: string;
  columnCount: number;
  onSelect(title: TitleSummary): void;
}

export function TitlePickerResults({
  query,
  columnCount,
  onSelect,
}: TitlePickerResultsProps): ReactNode {
  const {t} = useTranslation(['search', 'common']);
  const search = useSearch({query});
  if (search.isPending) {
    return <TitleRowsSkeleton />;
  }
  return (
    <>
      <View style={styles.rows}>
        {search.data?.titles.map(title => (
          <View key={title.id} style={{width: `${100 / columnCount}%`}}>
            <TitleRow title={title} onPress={() => onSelect(title)} />
          </View>
        ))}
      </View>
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
  rows: {flexDirection: 'row', flexWrap: 'wrap'},
  message: {padding: spacing.lg},
});
